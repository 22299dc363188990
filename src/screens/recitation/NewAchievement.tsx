import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Badge } from '../../components/molecules/Badge';
import type { Achievement } from '../../features/history/achievements';
import { badgeSpring, durations } from '../../theme/motion';
import { spacing } from '../../theme/spacing';

export function NewAchievement({ achievement }: { achievement: Achievement }): ReactElement {
  const { t } = useTranslation();
  const scale = useSharedValue(0.3);
  const badgeStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withDelay(durations.control, withSpring(1, badgeSpring)));
  }, [scale]);

  return (
    <Card accessible style={styles.card}>
      <Animated.View style={badgeStyle}>
        <Badge achievement={achievement} isUnlocked size={62} />
      </Animated.View>
      <View style={styles.text}>
        <AppText variant="eyebrow" color="goldText">
          {t('completion.newAchievement')}
        </AppText>
        <AppText variant="heading" color="heading">
          {t(`achievements.name.${achievement.id}`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  text: { flex: 1 },
});
