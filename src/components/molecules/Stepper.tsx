import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import { IconButton } from '../atoms/IconButton';
import { MinusIcon, PlusIcon } from '../atoms/icons';

interface Props {
  label: string;
  value: number;
  range: { minimum: number; maximum: number; step: number };
  onChange(value: number): void;
  /** Shown between the two buttons. */
  children: ReactNode;
  testID: string;
}

export function Stepper({ label, value, range, onChange, children, testID }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        disabled={value <= range.minimum}
        glyph={MinusIcon}
        label={t('common.decrease', { label })}
        onPress={() => onChange(value - range.step)}
        testID={`${testID}-decrease`}
      />
      {children}
      <IconButton
        disabled={value >= range.maximum}
        glyph={PlusIcon}
        label={t('common.increase', { label })}
        onPress={() => onChange(value + range.step)}
        testID={`${testID}-increase`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
});
