import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Icon } from '../../components/atoms/Icon';
import {
  AwardIcon,
  BookOpenIcon,
  CalendarDaysIcon,
  FingerprintPatternIcon,
} from '../../components/atoms/icons';
import { PressableScale } from '../../components/atoms/PressableScale';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';

const SHORTCUTS = [
  { name: 'counter', route: 'Counter', glyph: FingerprintPatternIcon },
  { name: 'calendar', route: 'Calendar', glyph: CalendarDaysIcon },
  { name: 'achievements', route: 'Achievements', glyph: AwardIcon },
  { name: 'reference', route: 'ReferenceList', glyph: BookOpenIcon },
] as const;

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  // Large system text needs two columns.
  const minWidth = useWindowDimensions().fontScale > 1.1 ? '50%' : '22%';
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ name, route, glyph }) => (
        <PressableScale
          key={name}
          label={t(`${name}.title`)}
          onPress={() => navigation.navigate(route)}
          style={[styles.shortcut, { minWidth }]}
          testID={`home-open-${name}`}
        >
          <View style={styles.tile}>
            <Icon glyph={glyph} size={26} />
          </View>
          <AppText variant="caption">{t(`${name}.title`)}</AppText>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.xxs, rowGap: spacing.sm },
  shortcut: { alignItems: 'center', flexGrow: 1, gap: spacing.xs },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMiddle,
    borderRadius: radii.tile,
    height: 60,
    justifyContent: 'center',
    width: 60,
  },
}));
