import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/atoms/AppText';
import { PressableScale } from '../../components/atoms/PressableScale';
import type { ResolvedSection } from '../../data/referenceTypes';
import type { Language } from '../../data/types';
import { radii } from '../../theme/radii';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';

interface Props {
  sections: ResolvedSection[];
  currentIndex: number;
  lang: Language;
  onSelect(index: number): void;
}

export function SectionBar({ sections, currentIndex, lang, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const scrollRef = useRef<ScrollView>(null);
  const widths = useRef(new Map<string, number>());

  // Keeps the current chip in view, with the previous one beside it.
  useEffect(() => {
    const hiddenSections = sections.slice(0, Math.max(0, currentIndex - 1));
    const x = hiddenSections.reduce((sum, { id }) => sum + (widths.current.get(id) ?? 0), 0);
    scrollRef.current?.scrollTo({ x });
  }, [currentIndex, sections]);

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <ScrollView
        ref={scrollRef}
        aria-label={t('reference.sections')}
        contentContainerStyle={styles.chips}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
      >
        {sections.map(({ id, title, shortTitle }, index) => (
          <PressableScale
            key={id}
            aria-selected={index === currentIndex}
            label={title[lang]}
            onLayout={event => widths.current.set(id, event.nativeEvent.layout.width)}
            onPress={() => onSelect(index)}
            role="tab"
            style={styles.slot}
            testID={`reference-jump-${id}`}
          >
            <View style={[styles.chip, index === currentIndex && styles.currentChip]}>
              <AppText variant="smallLabel" color={index === currentIndex ? 'onFilled' : 'heading'}>
                {shortTitle[lang]}
              </AppText>
            </View>
          </PressableScale>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { backgroundColor: colors.page, boxShadow: `0 -6px 20px ${colors.shadow}` },
  chips: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  slot: { minHeight: TOUCH_TARGET_SIZE, padding: spacing.xxs },
  chip: {
    backgroundColor: colors.surfaceMiddle,
    borderRadius: radii.full,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  currentChip: { backgroundColor: colors.filled },
}));
