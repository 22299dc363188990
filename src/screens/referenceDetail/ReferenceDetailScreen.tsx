import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { ReaderHeader } from '../../components/molecules/ReaderHeader';
import { Screen } from '../../components/molecules/Screen';
import { ScrollColumn } from '../../components/molecules/ScrollColumn';
import { TextSheet } from '../../components/organisms/TextSheet';
import { getReferenceTopic } from '../../data/contentSource';
import { getDefaultChoices } from '../../features/reference/choices';
import { resolveTopic } from '../../features/reference/resolveTopic';
import { useTextOptions } from '../../features/settings/useTextOptions';
import { useSettings } from '../../features/storesContext';
import { useWakeLock } from '../../hooks/useWakeLock';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/servicesContext';
import { spacing } from '../../theme/spacing';
import { SectionBar } from './SectionBar';
import { TopicChoices } from './TopicChoices';
import { TopicSection } from './TopicSection';
import { useSectionNavigation } from './useSectionNavigation';

// A topic with fewer steps is short enough to scroll through.
const MINIMUM_STEP_COUNT_FOR_SECTION_BAR = 6;

export function ReferenceDetailScreen({ route }: ScreenProps<'ReferenceDetail'>): ReactElement {
  const topic = getReferenceTopic(useServices().content, route.params.topicId);
  const textOptions = useTextOptions();
  const deferredTextOptions = useDeferredValue(textOptions);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const [choices, setChoices] = useState(() => getDefaultChoices(topic));
  const [isTextSheetOpen, setIsTextSheetOpen] = useState(false);
  const sections = useMemo(() => resolveTopic(topic, choices), [topic, choices]);
  const scrollRef = useRef<ScrollView>(null);
  const navigation = useSectionNavigation(scrollRef, sections);
  const { lang } = textOptions;
  const stepCount = sections.flatMap(section => section.steps).length;
  useWakeLock();

  return (
    <Screen>
      <ReaderHeader onOpenTextSheet={() => setIsTextSheetOpen(true)} title={topic.title[lang]} />
      <ScrollColumn
        ref={scrollRef}
        contentContainerStyle={styles.content}
        scrollEventThrottle={100}
        testID="reference-steps"
        {...navigation.scrollProps}
      >
        <View onLayout={navigation.measureHeader}>
          <TopicChoices choices={choices} lang={lang} onChange={setChoices} topic={topic} />
        </View>
        {sections.slice(0, navigation.mountedCount).map(section => (
          <TopicSection
            key={section.id}
            onMeasure={navigation.setSectionHeight}
            section={section}
            textOptions={deferredTextOptions}
          />
        ))}
      </ScrollColumn>
      {stepCount >= MINIMUM_STEP_COUNT_FOR_SECTION_BAR && (
        <SectionBar
          currentIndex={navigation.currentIndex}
          lang={lang}
          onSelect={navigation.jumpToSection}
          sections={sections}
        />
      )}
      {isTextSheetOpen && (
        <TextSheet
          onChange={updateSettings}
          onClose={() => setIsTextSheetOpen(false)}
          textOptions={textOptions}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Sections hold their own spacing, so that their heights add up to their offsets.
  content: { gap: 0, paddingBottom: spacing.xl + spacing.lg },
});
