import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../components/atoms/AppText';
import { Icon } from '../components/atoms/Icon';
import { CircleAlertIcon, CircleCheckIcon } from '../components/atoms/icons';
import { useAnnouncement } from '../components/molecules/useAnnouncement';
import type { Notice } from '../features/notice/noticeStore';
import { useStores } from '../features/storesContext';
import { radii } from '../theme/radii';
import { contentColumn, spacing, TOUCH_TARGET_SIZE } from '../theme/spacing';
import { createThemedStyles } from '../theme/themeContext';

function NoticeMessage({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + TOUCH_TARGET_SIZE + spacing.page;
  const isFailure = notice.message !== 'progressReset';
  const color = isFailure ? 'onError' : 'onFilled';
  const advice = t(notice.isDiskFull ? 'notice.freeSpace' : 'notice.tryAgain');
  const summary = t(`notice.${notice.message}`);
  const text = isFailure ? `${summary} ${advice}` : summary;
  useAnnouncement(text);
  return (
    <View style={[styles.column, { top }]}>
      <View role="alert" style={[styles.banner, isFailure && styles.failure]} testID="notice">
        <Icon glyph={isFailure ? CircleAlertIcon : CircleCheckIcon} color={color} />
        <AppText variant="smallLabel" color={color} style={styles.text}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

/** Shown above sheets. Touches pass through it, so that it costs no tap. */
export function NoticeBanner(): ReactElement | null {
  const notice = useStore(useStores().noticeStore, state => state.notice);
  return (
    notice && (
      <TrueSheetOverlay>
        <NoticeMessage notice={notice} />
      </TrueSheetOverlay>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  column: { ...contentColumn, paddingHorizontal: spacing.page, pointerEvents: 'none' },
  banner: {
    alignItems: 'center',
    backgroundColor: colors.filled,
    borderRadius: radii.tile,
    boxShadow: `0 8px 24px ${colors.shadow}`,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  failure: { backgroundColor: colors.error },
  text: { flex: 1 },
}));
