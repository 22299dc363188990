import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createThemedStyles, useColors } from '../../theme/themeContext';
import { fontFamilies, fontScaleLimits } from '../../theme/typography';
import { AppText } from '../atoms/AppText';
import { Icon, type Glyph } from '../atoms/Icon';
import { useAnnouncement } from './useAnnouncement';

interface Props extends TextInputProps {
  label: string;
  /** Shown in place of the label above the field. */
  glyph?: Glyph;
  error?: string | null;
}

export function TextField({ label, glyph, error = null, ...props }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!glyph && (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, error !== null && styles.invalid]}>
        {glyph && <Icon glyph={glyph} color="text" />}
        <TextInput
          aria-label={label}
          autoComplete="off"
          autoCorrect={false}
          cursorColor={colors.heading}
          maxFontSizeMultiplier={fontScaleLimits.text}
          onBlur={() => setIsFocused(false)}
          onFocus={() => setIsFocused(true)}
          placeholderTextColor={colors.textSecondary}
          style={styles.input}
          {...props}
        />
      </View>
      {error !== null && (
        <AppText variant="smallLabel" color="error" role="alert" style={styles.caption}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.xxs },
  caption: { paddingHorizontal: spacing.md },
  box: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMiddle,
    borderColor: colors.surfaceMiddle,
    borderRadius: radii.full,
    borderWidth: 2,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  focused: { borderColor: colors.heading },
  invalid: { borderColor: colors.error },
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: fontFamilies.body,
    fontSize: 16,
    minHeight: 50,
    minWidth: 0,
    padding: 0,
  },
}));
