import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type PressableProps } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Icon, type Glyph } from '../../components/atoms/Icon';
import {
  RotateCcwIcon,
  TargetIcon,
  Undo2Icon,
  VibrateIcon,
  VibrateOffIcon,
} from '../../components/atoms/icons';
import { PressableScale } from '../../components/atoms/PressableScale';
import { ConfirmSheet } from '../../components/molecules/ConfirmSheet';
import { useCounter, useStores } from '../../features/storesContext';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';
import { fontScaleLimits } from '../../theme/typography';
import { TargetSheet } from './TargetSheet';

interface ControlProps extends Pick<PressableProps, 'aria-checked' | 'role' | 'testID'> {
  label: string;
  glyph: Glyph;
  onPress(): void;
}

function Control({ glyph, ...props }: ControlProps): ReactElement {
  const isOff = props['aria-checked'] === false;
  return (
    <PressableScale style={useStyles().control} {...props}>
      <Icon glyph={glyph} color={isOff ? 'textSecondary' : 'heading'} />
      <AppText variant="caption" align="center" maxFontSizeMultiplier={fontScaleLimits.grid}>
        {props.label}
      </AppText>
    </PressableScale>
  );
}

export function CounterControls(): ReactElement {
  const { t } = useTranslation();
  const { counterStore, services } = useStores();
  const { resetCount, setVibration, undoCount } = counterStore.getState();
  const vibrate = useCounter(counter => counter.vibrate);
  const [openSheet, setOpenSheet] = useState<'reset' | 'target' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <View style={useStyles().controls}>
        <Control
          glyph={Undo2Icon}
          label={t('common.undo')}
          onPress={undoCount}
          testID="counter-undo"
        />
        <Control
          glyph={RotateCcwIcon}
          label={t('common.reset')}
          onPress={() => setOpenSheet('reset')}
          testID="counter-reset"
        />
        <Control
          glyph={TargetIcon}
          label={t('counter.target')}
          onPress={() => setOpenSheet('target')}
          testID="counter-open-target"
        />
        {services.vibration.isSupported() && (
          <Control
            aria-checked={vibrate}
            glyph={vibrate ? VibrateIcon : VibrateOffIcon}
            label={t('counter.vibration')}
            onPress={() => setVibration('vibrate', !vibrate)}
            role="switch"
            testID="counter-vibration"
          />
        )}
      </View>
      {openSheet === 'target' && <TargetSheet onClose={closeSheet} />}
      {openSheet === 'reset' && (
        <ConfirmSheet
          confirmLabel={t('common.reset')}
          description={t('counter.resetDescription')}
          onClose={closeSheet}
          onConfirm={resetCount}
          title={t('counter.resetTitle')}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: {
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    marginHorizontal: -spacing.xs,
    pointerEvents: 'box-none',
  },
  control: {
    alignItems: 'center',
    // Without a background, Android's gesture handler would also pass the touch to the surface.
    backgroundColor: colors.card,
    borderRadius: radii.tile,
    flex: 1,
    gap: spacing.xxs,
    maxWidth: 96,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
}));
