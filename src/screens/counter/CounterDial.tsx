import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { ProgressRing } from '../../components/atoms/ProgressRing';
import { StarPattern } from '../../components/atoms/StarPattern';
import { useAnimatedProgress } from '../../components/atoms/useAnimatedProgress';
import { useAnnouncement } from '../../components/molecules/useAnnouncement';
import { MAXIMUM_COUNT } from '../../features/counter/counter';
import { useCounter } from '../../features/storesContext';
import { durations } from '../../theme/motion';
import { spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';
import { fontScaleLimits, typography } from '../../theme/typography';

const MAXIMUM_DIAMETER = 360;

// The innermost of the three nested stars encloses the ring at this ratio.
const STAR_TO_RING_RATIO = 2.36;

/** The only component that renders on an ordinary tap. */
function CountRing({ diameter }: { diameter: number }): ReactElement {
  const styles = useStyles();
  const count = useCounter(counter => counter.count);
  const target = useCounter(counter => counter.target);
  const progress = useAnimatedProgress(target ? count / target : 0, durations.control);
  const fontSize = diameter * Math.min(0.4, 1.25 / String(count).length);
  useAnnouncement(String(count));

  return (
    <View style={[styles.ring, { height: diameter, width: diameter }]}>
      <ProgressRing progress={progress} thickness={2.8} />
      <Text
        allowFontScaling={false}
        style={[
          styles.count,
          { fontSize, letterSpacing: fontSize * -0.04, lineHeight: diameter * 0.46 },
        ]}
        testID="counter-count"
      >
        {count}
      </Text>
      {target !== null && (
        <Text allowFontScaling={false} style={styles.target} testID="counter-target">
          / {target}
        </Text>
      )}
    </View>
  );
}

function CounterHint(): ReactElement {
  const { t } = useTranslation();
  const isAtMaximum = useCounter(counter => counter.count === MAXIMUM_COUNT);
  useAnnouncement(isAtMaximum ? t('counter.atMaximum') : null);
  return (
    <AppText
      color={isAtMaximum ? 'goldText' : 'textSecondary'}
      align="center"
      maxFontSizeMultiplier={fontScaleLimits.grid}
    >
      {t(isAtMaximum ? 'counter.atMaximum' : 'counter.hint')}
    </AppText>
  );
}

export function CounterDial(): ReactElement {
  const styles = useStyles();
  const [diameter, setDiameter] = useState(0);

  function fitDiameter({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setDiameter(Math.floor(Math.min(MAXIMUM_DIAMETER, layout.width * 0.8, layout.height * 0.7)));
  }

  return (
    <View onLayout={fitDiameter} style={styles.dial}>
      <View style={styles.center}>
        <View style={styles.star}>
          {diameter > 0 && <StarPattern opacity={0.09} size={diameter * STAR_TO_RING_RATIO} />}
        </View>
        <CountRing diameter={diameter} />
      </View>
      <CounterHint />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  dial: { flex: 1, gap: spacing.lg, justifyContent: 'center', pointerEvents: 'none' },
  center: { alignItems: 'center', justifyContent: 'center' },
  star: { position: 'absolute' },
  ring: { alignItems: 'center', justifyContent: 'center' },
  count: { ...typography.counter, color: colors.text },
  target: { ...typography.sheetTitle, color: colors.textSecondary },
}));
