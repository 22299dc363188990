import path from 'node:path';
import {
  REFERENCE_TOPIC_IDS,
  type ReferenceTopic,
  type ReferenceTopicId,
} from '../../src/data/referenceTypes';
import { CONTENT_DIRECTORY, readJsonFile } from './jsonFiles';
import type { QuranRange } from './textLibrary';

export interface QuranPassage {
  quranRanges: QuranRange[];
  showBasmala: boolean;
}

/** A topic as authored in `content/reference/`, before its text IDs are resolved to verses. */
export interface TopicDefinition extends Omit<ReferenceTopic, 'texts'> {
  /** Keyed by the text ID that the topic's variants use. */
  quranPassages?: Record<string, QuranPassage>;
}

export function loadTopicDefinitions(): TopicDefinition[] {
  return REFERENCE_TOPIC_IDS.map(loadTopicDefinition);
}

function loadTopicDefinition(id: ReferenceTopicId): TopicDefinition {
  const filePath = path.join(CONTENT_DIRECTORY, 'reference', `${id}.json`);
  return { id, ...readJsonFile<Omit<TopicDefinition, 'id'>>(filePath) };
}
