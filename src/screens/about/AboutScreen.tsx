import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Page } from '../../components/molecules/Page';
import { appVersion } from '../../data/generated/about.json';
import { spacing } from '../../theme/spacing';
import { LicencesSheet } from './LicencesSheet';

const TOPICS = ['privacy', 'content', 'quran', 'prayerTimes', 'fonts'] as const;
const TANZIL_URL = 'https://tanzil.net';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const [areLicencesOpen, setAreLicencesOpen] = useState(false);
  return (
    <>
      <Page eyebrow={t('about.version', { version: appVersion })} title={t('about.title')}>
        {TOPICS.map(topic => (
          <Card key={topic} style={styles.card}>
            <AppText variant="heading" color="heading" role="heading">
              {t(`about.${topic}.title`)}
            </AppText>
            <AppText color="textSecondary">{t(`about.${topic}.text`)}</AppText>
            {topic === 'quran' && (
              <>
                <Card background="surfaceLow">
                  <AppText variant="caption" color="textSecondary">
                    {t('about.tanzilNotice')}
                  </AppText>
                </Card>
                <Button
                  variant="tonal"
                  label={t('about.tanzilLink')}
                  onPress={() => Linking.openURL(TANZIL_URL)}
                />
              </>
            )}
          </Card>
        ))}
        <Button
          variant="tonal"
          label={t('about.licences')}
          onPress={() => setAreLicencesOpen(true)}
          testID="about-open-licences"
        />
      </Page>
      {areLicencesOpen && <LicencesSheet onClose={() => setAreLicencesOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
