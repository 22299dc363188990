import type { ReferenceChoice, ReferenceTopic, SelectedChoices } from '../../data/referenceTypes';
import { resolveTopic } from './resolveTopic';

export function getDefaultChoices(topic: ReferenceTopic): SelectedChoices {
  return Object.fromEntries(topic.choices.map(choice => [choice.id, choice.defaultOptionId]));
}

/** Returns the choices of `topic` for which another option would change the resolved content. */
export function getRelevantChoices(
  topic: ReferenceTopic,
  choices: SelectedChoices,
): ReferenceChoice[] {
  const currentJson = JSON.stringify(resolveTopic(topic, choices));
  return topic.choices.filter(choice =>
    choice.options.some(option => {
      const sections = resolveTopic(topic, { ...choices, [choice.id]: option.id });
      return JSON.stringify(sections) !== currentJson;
    }),
  );
}
