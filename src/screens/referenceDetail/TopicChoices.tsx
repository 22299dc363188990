import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/molecules/SegmentedControl';
import type { ReferenceTopic, SelectedChoices } from '../../data/referenceTypes';
import type { Language } from '../../data/types';
import { spacing } from '../../theme/spacing';

interface Props {
  topic: ReferenceTopic;
  choices: SelectedChoices;
  lang: Language;
  onChange(choices: SelectedChoices): void;
}

export function TopicChoices({ topic, choices, lang, onChange }: Props): ReactElement {
  return (
    <View>
      {topic.choices.map(choice => (
        <View key={choice.id} style={styles.choice}>
          <SegmentedControl
            label={choice.label[lang]}
            onSelect={optionId => onChange({ ...choices, [choice.id]: optionId })}
            options={choice.options.map(option => ({
              value: option.id,
              label: option.label[lang],
              fullLabel: option.accessibilityLabel?.[lang],
            }))}
            selectedValue={choices[choice.id] ?? choice.defaultOptionId}
            testID={`reference-choice-${choice.id}`}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { paddingTop: spacing.xs },
});
