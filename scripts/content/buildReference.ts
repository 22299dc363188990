import type { ReferenceContent, ReferenceTopic } from '../../src/data/referenceTypes';
import type { Verse } from '../../src/data/types';
import { loadTopicDefinitions, type TopicDefinition } from './referenceFiles';
import { listAuthoredSteps } from './referenceSteps';
import { getQuranVerses, getSupplicationVerses, type TextLibrary } from './textLibrary';
import { validateTopic } from './validateReference';
import { requireList } from './validation';

/** The reserved text ID of the unnumbered basmala that opens a supplication. */
const BASMALA_TEXT_ID = 'basmala';
const BASMALA_RANGE = { surah: 1, firstAyah: 1, lastAyah: 1 };

export function buildReference(library: TextLibrary): ReferenceContent {
  return { topics: loadTopicDefinitions().map(definition => buildTopic(definition, library)) };
}

export function buildTopic(definition: TopicDefinition, library: TextLibrary): ReferenceTopic {
  const { id, title, summary, choices, sections, sequences } = definition;
  const texts = collectTexts(definition, library);
  const topic = { id, title, summary, choices, sections, sequences, texts };
  validateTopic(topic);
  return topic;
}

function collectTexts(definition: TopicDefinition, library: TextLibrary): ReferenceTopic['texts'] {
  const texts: ReferenceTopic['texts'] = {};
  for (const { step, itemId } of listAuthoredSteps(definition)) {
    if (step.kind === 'recitation') {
      const variants = requireList(step.variants, itemId, 'variants');
      const textIds = variants.flatMap(variant => requireList(variant.textIds, itemId, 'textIds'));
      for (const textId of textIds) {
        texts[textId] ??= getVerses(definition, library, textId, itemId);
      }
    }
  }
  return texts;
}

function getVerses(
  definition: TopicDefinition,
  library: TextLibrary,
  textId: string,
  itemId: string,
): Verse[] {
  if (textId === BASMALA_TEXT_ID) {
    // The first verse is the unnumbered copy; the second is the same text as ayah 1:1.
    return getQuranVerses(library, [BASMALA_RANGE], true, itemId).slice(0, 1);
  }
  const passage = definition.quranPassages?.[textId];
  return passage === undefined
    ? getSupplicationVerses(library, textId, itemId)
    : getQuranVerses(library, passage.quranRanges, passage.showBasmala, itemId);
}
