import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Tag } from '../../components/atoms/Tag';
import { VerseList, type TextOptions } from '../../components/molecules/VerseList';
import { formatAyahRange } from '../../data/ayah';
import type { ResolvedRecitation } from '../../data/referenceTypes';
import { spacing } from '../../theme/spacing';

interface Props {
  step: ResolvedRecitation;
  textOptions: TextOptions;
}

export function StepCard({ step, textOptions }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, speaker, isOptional, target, verses } = step;
  // A supplication that only opens or closes with an ayah is not labelled as Quran.
  const range = verses.slice(1).every(verse => verse.ref) ? formatAyahRange(verses) : null;
  const hasHeader = Boolean(title || speaker || isOptional || target > 1);

  return (
    <Card style={styles.card} testID={`reference-step-${step.id}`}>
      {hasHeader && (
        <View style={styles.header}>
          {title && (
            <View style={styles.titles}>
              <AppText variant="heading" color="heading">
                {title[textOptions.lang]}
              </AppText>
              {range !== null && (
                <AppText variant="caption" color="textSecondary">
                  {t('text.quranRange', { range })}
                </AppText>
              )}
            </View>
          )}
          {speaker && <Tag text={t(`reference.speaker.${speaker}`)} />}
          {isOptional && <Tag text={t('reference.optional')} />}
          {target > 1 && <Tag isHighlighted text={t('reference.repeat', { target })} />}
        </View>
      )}
      <VerseList textOptions={textOptions} verses={verses} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1 },
});
