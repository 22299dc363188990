import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Sheet } from '../../components/molecules/Sheet';
import { licences } from '../../data/generated/about.json';
import { spacing } from '../../theme/spacing';

export function LicencesSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isTall onClose={onClose} testID="licences-sheet" title={t('about.licences')}>
      {dismiss => (
        <>
          {licences.map(({ works, text }) => (
            <Card key={text} style={styles.card}>
              {works.map(({ name, copyright }) => (
                <View key={name}>
                  <AppText variant="smallLabel" color="heading">
                    {name}
                  </AppText>
                  {copyright !== '' && (
                    <AppText variant="caption" color="textSecondary">
                      {copyright}
                    </AppText>
                  )}
                </View>
              ))}
              <AppText variant="caption" color="textSecondary">
                {text}
              </AppText>
            </Card>
          ))}
          <Button variant="tonal" label={t('common.close')} onPress={dismiss} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
