import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { RowGroup } from '../../components/molecules/RowGroup';
import { SaveButton } from '../../components/molecules/SaveButton';
import { Sheet } from '../../components/molecules/Sheet';
import { Stepper } from '../../components/molecules/Stepper';
import { MAX_ADJUSTMENT_MINUTES, PRAYERS } from '../../features/prayerTimes/types';
import { usePrayer } from '../../features/storesContext';
import { spacing } from '../../theme/spacing';

const RANGE = { minimum: -MAX_ADJUSTMENT_MINUTES, maximum: MAX_ADJUSTMENT_MINUTES, step: 1 };

function formatSigned(minutes: number): string {
  return minutes === 0 ? '0' : `${minutes > 0 ? '+' : '−'}${Math.abs(minutes)}`;
}

export function AdjustmentsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const savedAdjustments = usePrayer(prayer => prayer.preferences.adjustments);
  const setPreferences = usePrayer(prayer => prayer.setPreferences);
  const [adjustments, setAdjustments] = useState(savedAdjustments);

  return (
    <Sheet
      description={t('prayer.adjustmentsDescription')}
      onClose={onClose}
      testID="adjustments-sheet"
      title={t('prayer.adjustments')}
    >
      {dismiss => (
        <>
          <RowGroup>
            {PRAYERS.map(prayer => (
              <View key={prayer} style={styles.row}>
                <AppText variant="label">{t(`prayer.name.${prayer}`)}</AppText>
                <Stepper
                  label={t(`prayer.name.${prayer}`)}
                  onChange={minutes => setAdjustments({ ...adjustments, [prayer]: minutes })}
                  range={RANGE}
                  testID={`adjustment-${prayer}`}
                  value={adjustments[prayer]}
                >
                  <AppText
                    variant="smallLabel"
                    align="center"
                    aria-live="polite"
                    style={styles.value}
                  >
                    {t('prayer.minutes', { minutes: formatSigned(adjustments[prayer]) })}
                  </AppText>
                </Stepper>
              </View>
            ))}
          </RowGroup>
          <SaveButton
            label={t('common.save')}
            onSave={() => setPreferences({ adjustments })}
            onSaved={dismiss}
            testID="adjustments-save"
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: spacing.xxs,
  },
  value: { minWidth: 60 },
});
