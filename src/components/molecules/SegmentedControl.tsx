import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii } from '../../theme/radii';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';
import { AppText } from '../atoms/AppText';
import { PressableScale } from '../atoms/PressableScale';

export interface Option<Value> {
  value: Value;
  label: string;
  /** For screen readers, where `label` is abbreviated. */
  fullLabel?: string;
  description?: string;
}

export interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
  /** Each option has the test ID `<testID>-<value>`. */
  testID: string;
  isOnHero?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  testID,
  isOnHero,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedStyle = isOnHero ? styles.heroSelected : styles.selected;
  const unselectedColor = isOnHero ? 'onFilledSecondary' : 'textSecondary';
  // Nearly equal widths, with room for one long label.
  const minWidth = `${80 / options.length}%` as const;
  return (
    <View aria-label={label} role="radiogroup" style={[styles.track, isOnHero && styles.heroTrack]}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <PressableScale
            key={option.value}
            aria-checked={isSelected}
            label={option.fullLabel ?? option.label}
            onPress={() => onSelect(option.value)}
            role="radio"
            style={[styles.option, { minWidth }]}
            testID={`${testID}-${option.value}`}
          >
            <View style={[styles.pill, isSelected && selectedStyle]}>
              <AppText
                variant="smallLabel"
                color={isSelected ? 'onFilled' : unselectedColor}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    backgroundColor: colors.surfaceMiddle,
    borderRadius: radii.tile,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  heroTrack: { backgroundColor: colors.onFilledWell },
  option: { flexGrow: 1, minHeight: TOUCH_TARGET_SIZE, padding: spacing.xxs },
  pill: {
    borderRadius: radii.tile - spacing.xxs,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
  },
  selected: { backgroundColor: colors.filled },
  heroSelected: { backgroundColor: colors.onFilledTrack },
}));
