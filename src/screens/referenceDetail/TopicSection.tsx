import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Note } from '../../components/molecules/Note';
import type { TextOptions } from '../../components/molecules/VerseList';
import type { ResolvedSection } from '../../data/referenceTypes';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';
import { StepCard } from './StepCard';

interface Props {
  section: ResolvedSection;
  textOptions: TextOptions;
  onMeasure(id: string, height: number): void;
}

export const TopicSection = memo(function TopicSection({
  section,
  textOptions,
  onMeasure,
}: Props): ReactElement {
  const styles = useStyles();
  const { lang } = textOptions;
  return (
    <View
      onLayout={event => onMeasure(section.id, event.nativeEvent.layout.height)}
      style={styles.section}
      testID={`reference-section-${section.id}`}
    >
      <View style={styles.header}>
        {section.badge !== undefined && (
          <View aria-hidden style={styles.badge}>
            <AppText variant="number" color="onGold" allowFontScaling={false}>
              {section.badge}
            </AppText>
          </View>
        )}
        <AppText variant="heading" color="heading" role="heading" style={styles.title}>
          {section.title[lang]}
        </AppText>
      </View>
      {section.steps.map(step =>
        step.kind === 'instruction' ? (
          <Note key={step.id} text={step.text[lang]} />
        ) : (
          <StepCard key={step.id} step={step} textOptions={textOptions} />
        ),
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  section: { gap: spacing.sm, paddingTop: spacing.page },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.gold,
    borderRadius: radii.full,
    height: 32,
    justifyContent: 'center',
    width: 32,
  },
  title: { flex: 1 },
}));
