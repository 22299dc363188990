import {
  SPEAKERS,
  type Condition,
  type RecitationStep,
  type ReferenceChoice,
  type ReferenceTopic,
  type SelectedChoices,
} from '../../src/data/referenceTypes';
import { LANGUAGES, type LocalizedText } from '../../src/data/types';
import { formatChoices, resolveTopic } from '../../src/features/reference/resolveTopic';
import { listAuthoredSteps, type AuthoredStep } from './referenceSteps';
import { createFieldError, requireList, requireText } from './validation';

/** Throws on the first invalid field, or the first combination of choices that fails to resolve. */
export function validateTopic(topic: ReferenceTopic): void {
  validateLocalizedText(topic.title, topic.id, 'title');
  validateLocalizedText(topic.summary, topic.id, 'summary');
  for (const choice of topic.choices) {
    validateChoice(choice, `${topic.id}/${choice.id}`);
  }
  for (const section of requireList(topic.sections, topic.id, 'sections')) {
    const itemId = `${topic.id}/${section.id}`;
    validateLocalizedText(section.title, itemId, 'title');
    validateLocalizedText(section.shortTitle, itemId, 'shortTitle');
    validateCondition(topic, section.when, itemId);
  }
  for (const authoredStep of listAuthoredSteps(topic)) {
    validateStep(topic, authoredStep);
  }
  for (const choices of listChoiceCombinations(topic)) {
    validateResolution(topic, choices);
  }
}

export function listChoiceCombinations(topic: ReferenceTopic): SelectedChoices[] {
  let combinations: SelectedChoices[] = [{}];
  for (const choice of topic.choices) {
    combinations = combinations.flatMap(combination =>
      choice.options.map(option => ({ ...combination, [choice.id]: option.id })),
    );
  }
  return combinations;
}

function validateLocalizedText(
  text: LocalizedText | undefined,
  itemId: string,
  field: string,
): void {
  for (const language of LANGUAGES) {
    requireText(text?.[language], itemId, `${field}.${language}`);
  }
}

function validateChoice(choice: ReferenceChoice, itemId: string): void {
  validateLocalizedText(choice.label, itemId, 'label');
  for (const option of requireList(choice.options, itemId, 'options')) {
    validateLocalizedText(option.label, `${itemId}/${option.id}`, 'label');
    if (option.accessibilityLabel !== undefined) {
      validateLocalizedText(
        option.accessibilityLabel,
        `${itemId}/${option.id}`,
        'accessibilityLabel',
      );
    }
  }
  if (!choice.options.some(option => option.id === choice.defaultOptionId)) {
    throw createFieldError(
      itemId,
      'defaultOptionId',
      `"${choice.defaultOptionId}" is not an option`,
    );
  }
}

/** A misspelled key or value never matches, so it would hide its step without any other error. */
function validateCondition(
  topic: ReferenceTopic,
  condition: Condition | undefined,
  itemId: string,
): void {
  for (const [key, values] of Object.entries(condition ?? {})) {
    const options = topic.choices.find(choice => choice.id === key)?.options ?? [];
    const knownValues = [
      ...options.map(option => option.id),
      ...topic.sections.map(section => section.parameters?.[key]),
    ];
    for (const value of requireList(values, itemId, `when.${key}`)) {
      if (!knownValues.includes(value)) {
        throw createFieldError(itemId, `when.${key}`, `has the unknown value "${value}"`);
      }
    }
  }
}

function validateStep(topic: ReferenceTopic, { step, itemId }: AuthoredStep): void {
  validateCondition(topic, step.when, itemId);
  switch (step.kind) {
    case 'instruction':
      return validateLocalizedText(step.text, itemId, 'text');
    case 'recitation':
      return validateRecitation(topic, step, itemId);
    case 'sequence':
      return;
    default:
      throw createFieldError(itemId, 'kind', 'must be instruction, recitation or sequence');
  }
}

function validateRecitation(topic: ReferenceTopic, step: RecitationStep, itemId: string): void {
  const { title, target, speaker, variants } = step;
  if (title !== undefined) {
    validateLocalizedText(title, itemId, 'title');
  }
  if (target !== undefined && (!Number.isInteger(target) || target < 1)) {
    throw createFieldError(itemId, 'target', `must be a positive integer, received ${target}`);
  }
  if (speaker !== undefined && !SPEAKERS.includes(speaker)) {
    throw createFieldError(itemId, 'speaker', `has the unknown value "${speaker}"`);
  }
  for (const variant of variants) {
    validateCondition(topic, variant.when, itemId);
  }
}

function validateResolution(topic: ReferenceTopic, choices: SelectedChoices): void {
  const context = `Topic "${topic.id}", choices ${formatChoices(choices)}`;
  const sections = resolveTopic(topic, choices);

  const emptySection = sections.find(section => section.steps.length === 0);
  if (emptySection !== undefined) {
    throw new Error(`${context}: section "${emptySection.id}" has no steps`);
  }

  const ids = sections.flatMap(section => [section.id, ...section.steps.map(step => step.id)]);
  const duplicateId = ids.find((id, index) => ids.indexOf(id) !== index);
  if (duplicateId !== undefined) {
    throw new Error(`${context}: duplicate ID "${duplicateId}"`);
  }
}
