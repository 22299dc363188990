import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { appendAyahNumber, isBasmala } from '../../data/ayah';
import type { Language, Verse } from '../../data/types';
import { spacing } from '../../theme/spacing';
import { AppText } from '../atoms/AppText';
import { ArabicText } from '../atoms/ArabicText';

export interface TextOptions {
  lang: Language;
  arabicSize: number;
  translit: boolean;
}

interface Props {
  verses: Verse[];
  textOptions: TextOptions;
}

export const VerseList = memo(function VerseList({ verses, textOptions }: Props): ReactElement {
  const { lang, arabicSize, translit } = textOptions;
  return (
    <View style={styles.list}>
      {verses.map((verse, index) => {
        const isCentered = isBasmala(verses, index);
        const align = isCentered ? 'center' : undefined;
        return (
          <View key={index} style={styles.verse}>
            <ArabicText
              align={align}
              color={isCentered ? 'goldText' : 'arabic'}
              size={arabicSize}
              testID="arabic-text"
            >
              {appendAyahNumber(verse)}
            </ArabicText>
            {translit && (
              <AppText variant="smallLabel" color="goldText" align={align} testID="translit-text">
                {verse.translit}
              </AppText>
            )}
            <AppText color="textSecondary" align={align} testID="translation-text">
              {verse.translation[lang]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  verse: { gap: spacing.xxs + 2 },
});
