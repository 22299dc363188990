import type { ReferenceTopic, ReferenceTopicId } from './referenceTypes';
import type { ContentItem, Session, Version } from './types';

export interface ContentSource {
  /** Both sessions, each in reading order. */
  getLitany(): ContentItem[];
  getReferenceTopics(): ReferenceTopic[];
}

export function getLitanyItems(
  content: ContentSource,
  session: Session,
  version: Version,
): ContentItem[] {
  return content
    .getLitany()
    .filter(item => item.collection === session && item.versions.includes(version));
}

export function getReferenceTopic(content: ContentSource, id: ReferenceTopicId): ReferenceTopic {
  const topic = content.getReferenceTopics().find(candidate => candidate.id === id);
  if (!topic) {
    throw new Error(`No reference topic has the ID "${id}"`);
  }
  return topic;
}
