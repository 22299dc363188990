import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/atoms/Button';
import {
  ArrowDownIcon,
  CircleAlertIcon,
  DatabaseZapIcon,
  HardDriveIcon,
} from '../../components/atoms/icons';
import { ConfirmSheet } from '../../components/molecules/ConfirmSheet';
import { MessageState } from '../../components/molecules/MessageState';
import { Screen } from '../../components/molecules/Screen';
import { ScrollColumn } from '../../components/molecules/ScrollColumn';
import type { DatabaseFailure } from '../../database/failures';
import { useServices } from '../../services/servicesContext';

const GLYPHS = {
  corrupt: DatabaseZapIcon,
  crash: CircleAlertIcon,
  diskFull: HardDriveIcon,
  newerSchema: ArrowDownIcon,
  unknown: CircleAlertIcon,
};

interface Props {
  failure: DatabaseFailure | 'crash';
  isRetrying?: boolean;
  onRetry(): void;
  onStartAfresh?(): void;
}

export function FailureScreen({
  failure,
  isRetrying,
  onRetry,
  onStartAfresh,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { splash } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    splash.hide();
  }, [splash]);

  return (
    <Screen>
      <ScrollColumn contentContainerStyle={styles.content}>
        <MessageState
          description={t(`errors.${failure}.description`)}
          glyph={GLYPHS[failure]}
          testID="failure-screen"
          title={t(`errors.${failure}.title`)}
        >
          <Button
            disabled={isRetrying}
            label={t(isRetrying ? 'common.trying' : 'common.tryAgain')}
            onPress={onRetry}
            testID="failure-retry"
          />
          {/* A new file does not help on a full disk, and would hide intact data. */}
          {onStartAfresh && failure !== 'diskFull' && (
            <Button
              variant="text"
              disabled={isRetrying}
              label={t('errors.startAfresh')}
              onPress={() => setIsConfirming(true)}
              testID="failure-start-afresh"
            />
          )}
        </MessageState>
      </ScrollColumn>
      {isConfirming && onStartAfresh && (
        <ConfirmSheet
          confirmLabel={t('errors.startAfresh')}
          description={t('errors.startAfreshDescription')}
          onClose={() => setIsConfirming(false)}
          onConfirm={onStartAfresh}
          title={t('errors.startAfreshTitle')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
