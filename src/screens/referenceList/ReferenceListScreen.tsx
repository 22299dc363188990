import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Icon, type Glyph } from '../../components/atoms/Icon';
import { IconCircle } from '../../components/atoms/IconCircle';
import {
  ChevronRightIcon,
  Flower2Icon,
  HandHeartIcon,
  MoonStarIcon,
  SparklesIcon,
  SunriseIcon,
  Volume2Icon,
} from '../../components/atoms/icons';
import { PressableScale } from '../../components/atoms/PressableScale';
import { Page } from '../../components/molecules/Page';
import type { ReferenceTopicId } from '../../data/referenceTypes';
import { useSettings } from '../../features/storesContext';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/servicesContext';
import { spacing } from '../../theme/spacing';

const TOPIC_GLYPHS: Record<ReferenceTopicId, Glyph> = {
  'funeral-prayer': Flower2Icon,
  'dua-after-adhan': Volume2Icon,
  qunut: SunriseIcon,
  'wirid-after-prayer': HandHeartIcon,
  'eid-takbir': SparklesIcon,
  tarawih: MoonStarIcon,
};

export function ReferenceListScreen({ navigation }: ScreenProps<'ReferenceList'>): ReactElement {
  const { t } = useTranslation();
  const lang = useSettings(settings => settings.lang);
  const topics = useServices().content.getReferenceTopics();

  return (
    <Page eyebrow={t('reference.eyebrow')} title={t('reference.title')}>
      {topics.map(({ id, title, summary }) => (
        <PressableScale
          key={id}
          label={`${title[lang]}, ${summary[lang]}`}
          onPress={() => navigation.navigate('ReferenceDetail', { topicId: id })}
          testID={`reference-topic-${id}`}
        >
          <Card style={styles.topic}>
            <IconCircle glyph={TOPIC_GLYPHS[id]} />
            <View style={styles.text}>
              <AppText variant="heading" color="heading">
                {title[lang]}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {summary[lang]}
              </AppText>
            </View>
            <Icon glyph={ChevronRightIcon} color="textSecondary" size={20} />
          </Card>
        </PressableScale>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  topic: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  text: { flex: 1 },
});
