import type {
  Condition,
  RecitationStep,
  ReferenceStep,
  ReferenceTopic,
  ResolvedSection,
  ResolvedStep,
  SelectedChoices,
} from '../../data/referenceTypes';
import type { Verse } from '../../data/types';

interface SectionContext {
  topic: ReferenceTopic;
  sectionId: string;
  /** The selected choices merged with the section's parameters. */
  values: SelectedChoices;
}

/**
 * Returns the sections and steps that apply to `choices`, in reading order. Throws where a step
 * does not resolve to exactly one text; generation rules that out for the bundled topics.
 */
export function resolveTopic(topic: ReferenceTopic, choices: SelectedChoices): ResolvedSection[] {
  return topic.sections
    .filter(section => matchesCondition(section.when, choices))
    .map(({ id, title, shortTitle, badge, parameters, steps }) => ({
      id,
      title,
      shortTitle,
      badge,
      steps: resolveSteps(steps, { topic, sectionId: id, values: { ...choices, ...parameters } }),
    }));
}

export function formatChoices(choices: SelectedChoices): string {
  const pairs = Object.entries(choices).map(([choiceId, optionId]) => `${choiceId}=${optionId}`);
  return `[${pairs.join(', ')}]`;
}

function matchesCondition(condition: Condition | undefined, values: SelectedChoices): boolean {
  return Object.entries(condition ?? {}).every(([key, acceptedValues]) =>
    acceptedValues.some(value => value === values[key]),
  );
}

function resolveSteps(steps: ReferenceStep[], context: SectionContext): ResolvedStep[] {
  return steps
    .filter(step => matchesCondition(step.when, context.values))
    .flatMap(step => resolveStep(step, context));
}

function resolveStep(step: ReferenceStep, context: SectionContext): ResolvedStep[] {
  const id = `${context.sectionId}/${step.id}`;
  switch (step.kind) {
    case 'instruction':
      return [{ kind: 'instruction', id, text: step.text }];
    case 'recitation': {
      const { title, target = 1, isOptional = false, speaker } = step;
      const verses = resolveVerses(step, context);
      return [{ kind: 'recitation', id, title, target, isOptional, speaker, verses }];
    }
    case 'sequence': {
      const steps = context.topic.sequences?.[step.id];
      if (steps === undefined) {
        throw createStepError(step, context, 'the sequence is not defined');
      }
      return resolveSteps(steps, context);
    }
  }
}

function resolveVerses(step: RecitationStep, context: SectionContext): Verse[] {
  const matches = step.variants.filter(variant => matchesCondition(variant.when, context.values));
  const [variant] = matches;
  if (variant === undefined || matches.length > 1) {
    throw createStepError(step, context, `expected 1 matching variant, found ${matches.length}`);
  }
  return variant.textIds.flatMap(textId => {
    const verses = context.topic.texts[textId];
    if (verses === undefined) {
      throw createStepError(step, context, `text "${textId}" is not defined`);
    }
    return verses;
  });
}

function createStepError(step: ReferenceStep, context: SectionContext, problem: string): Error {
  const { topic, sectionId, values } = context;
  return new Error(
    `Topic "${topic.id}", step "${sectionId}/${step.id}", choices ${formatChoices(values)}: ${problem}`,
  );
}
