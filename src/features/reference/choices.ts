import type { ReferenceTopic, SelectedChoices } from '../../data/referenceTypes';

export function getDefaultChoices(topic: ReferenceTopic): SelectedChoices {
  return Object.fromEntries(topic.choices.map(choice => [choice.id, choice.defaultOptionId]));
}
