import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from '../../theme/radii';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/spacing';
import { createThemedStyles, useColors } from '../../theme/themeContext';
import { ARABIC_SIZE_RANGE } from '../../theme/typography';
import { ArabicText } from '../atoms/ArabicText';
import { ALargeSmallIcon, CaseLowerIcon } from '../atoms/icons';
import { Row } from '../molecules/Row';
import { Stepper } from '../molecules/Stepper';
import { SwitchRow } from '../molecules/SwitchRow';
import type { TextOptions } from '../molecules/VerseList';

export interface TextControlsProps {
  textOptions: TextOptions;
  /** Settles once the change is saved or has failed. */
  onChange(changes: Partial<TextOptions>): Promise<unknown>;
}

export function TextControls({ textOptions, onChange }: TextControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  // The slider leads the saved size while a write is pending, and returns to it if that fails.
  const [pendingSize, setPendingSize] = useState<number | null>(null);
  const size = pendingSize ?? textOptions.arabicSize;
  const sizeLabel = t('text.arabicSize');

  async function changeSize(arabicSize: number): Promise<void> {
    setPendingSize(arabicSize);
    await onChange({ arabicSize });
    setPendingSize(latestSize => (latestSize === arabicSize ? null : latestSize));
  }

  return (
    <>
      <SwitchRow
        glyph={CaseLowerIcon}
        isOn={textOptions.translit}
        label={t('text.transliteration')}
        onChange={translit => onChange({ translit })}
        testID="text-translit"
      />
      <Row glyph={ALargeSmallIcon} label={sizeLabel} value={t('text.points', { size })} />
      <Stepper
        label={sizeLabel}
        onChange={changeSize}
        range={ARABIC_SIZE_RANGE}
        testID="text-size"
        value={size}
      >
        <Slider
          aria-label={sizeLabel}
          aria-valuemax={ARABIC_SIZE_RANGE.maximum}
          aria-valuemin={ARABIC_SIZE_RANGE.minimum}
          aria-valuenow={size}
          maximumTrackTintColor={colors.surfaceHigh}
          maximumValue={ARABIC_SIZE_RANGE.maximum}
          minimumTrackTintColor={colors.heading}
          minimumValue={ARABIC_SIZE_RANGE.minimum}
          onValueChange={changeSize}
          step={ARABIC_SIZE_RANGE.step}
          style={styles.slider}
          tapToSeek
          testID="text-size-slider"
          thumbTintColor={colors.heading}
          value={size}
        />
      </Stepper>
      <View style={styles.preview}>
        <ArabicText align="center" size={size} testID="text-size-preview">
          {t('text.preview')}
        </ArabicText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
  preview: {
    backgroundColor: colors.surfaceLow,
    borderRadius: radii.tile,
    justifyContent: 'center',
    marginVertical: spacing.sm,
    // Fits the largest size, so that the slider does not move under the thumb.
    minHeight: 100,
  },
}));
