import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/atoms/AppText';
import { ArabicText } from '../../components/atoms/ArabicText';
import { Button } from '../../components/atoms/Button';
import { IconCircle } from '../../components/atoms/IconCircle';
import { CheckIcon } from '../../components/atoms/icons';
import { Sheet } from '../../components/molecules/Sheet';
import { ACHIEVEMENTS } from '../../features/history/achievements';
import type { Recitation } from '../../features/recitation/recitation';
import { detectSession } from '../../features/recitation/sessionDay';
import { useSettings, useStores } from '../../features/storesContext';
import { fromTimeOfDay } from '../../features/time/dates';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/spacing';
import { NewAchievement } from './NewAchievement';

export function CompletionSheet({ recitation }: { recitation: Recitation }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const { session, version } = recitation.key;
  const settings = useSettings(state => state);
  const now = useStore(useStores().timeStore, state => state.now);
  const newIds = useStore(recitation.countStore, state => state.newAchievementIds);
  // The button slides in under the count button, where it would receive an extra tap.
  const [isPresented, setIsPresented] = useState(false);

  const title = t(`completion.title.${session}`);
  const nextSession = detectSession(now, settings).session === 'morning' ? 'evening' : 'morning';
  const nextStart = formatTime(fromTimeOfDay(settings[`${nextSession}Start`]));

  return (
    <Sheet
      dismissible={false}
      isTitleHidden
      onClose={() => navigation.goBack()}
      onDidPresent={() => setIsPresented(true)}
      testID="completion-sheet"
      title={title}
    >
      {dismiss => (
        <>
          <View style={styles.summary}>
            <IconCircle background="filled" color="gold" glyph={CheckIcon} size={76} />
            <ArabicText align="center" size={28}>
              {t('completion.praise')}
            </ArabicText>
            <AppText variant="sheetTitle" color="heading" align="center" role="heading">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t(`completion.summary.${version}`, { itemCount: recitation.items.length })}
              {nextSession !== session &&
                `\n${t(`completion.nextSession.${nextSession}`, { time: nextStart })}`}
            </AppText>
          </View>
          {ACHIEVEMENTS.filter(({ id }) => newIds.includes(id)).map(achievement => (
            <NewAchievement key={achievement.id} achievement={achievement} />
          ))}
          <Button
            disabled={!isPresented}
            label={t('completion.backToHome')}
            onPress={dismiss}
            testID="completion-close"
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xxs, paddingBottom: spacing.xxs },
});
