import type { ContentSource } from './contentSource';
import litany from './generated/litany.json';
// Metro evaluates a named import at its first use, which keeps this file out of start-up.
import { topics } from './generated/reference.json';
import type { ReferenceTopic } from './referenceTypes';
import type { ContentItem } from './types';

export const bundledContent: ContentSource = {
  getLitany: () => litany as ContentItem[],
  getReferenceTopics: () => topics as unknown as ReferenceTopic[],
};
