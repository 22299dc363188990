import type { ReferenceStep, ReferenceTopic } from '../../src/data/referenceTypes';

export interface AuthoredStep {
  step: ReferenceStep;
  /** `<topic ID>/<section or sequence ID>/<step ID>`, for error messages. */
  itemId: string;
}

/** Lists the steps of all sections and sequences, without evaluating their conditions. */
export function listAuthoredSteps(topic: Omit<ReferenceTopic, 'texts'>): AuthoredStep[] {
  const sequences = Object.entries(topic.sequences ?? {}).map(([id, steps]) => ({ id, steps }));
  return [...topic.sections, ...sequences].flatMap(parent =>
    parent.steps.map(step => ({ step, itemId: `${topic.id}/${parent.id}/${step.id}` })),
  );
}
