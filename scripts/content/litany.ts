import path from 'node:path';
import {
  SESSIONS,
  VERSIONS,
  type ContentItem,
  type LocalizedText,
  type Session,
  type Verse,
  type Version,
} from '../../src/data/types';
import { CONTENT_DIRECTORY, readJsonFile } from './jsonFiles';
import {
  getQuranVerses,
  getSupplicationVerses,
  type QuranRange,
  type TextLibrary,
} from './textLibrary';
import { createFieldError, requireList, requireText } from './validation';

/** An entry of `content/litany.json`. It sets one of `quranRanges`, `textId` and `textIdBySession`. */
export interface LitanyEntry {
  id: string;
  title?: Partial<LocalizedText>;
  target: number;
  versions: Version[];
  sessions: Session[];
  quranRanges?: QuranRange[];
  showBasmala?: boolean;
  textId?: string;
  textIdBySession?: Partial<Record<Session, string>>;
}

export function loadLitanyEntries(): LitanyEntry[] {
  return readJsonFile<LitanyEntry[]>(path.join(CONTENT_DIRECTORY, 'litany.json'));
}

/** Returns the morning items, then the evening items. `order` starts at 1 in each session. */
export function buildLitany(entries: LitanyEntry[], library: TextLibrary): ContentItem[] {
  validateEntries(entries);
  return SESSIONS.flatMap(session =>
    entries
      .filter(entry => entry.sessions.includes(session))
      .map((entry, index) => buildItem(entry, session, index + 1, library)),
  );
}

function validateEntries(entries: LitanyEntry[]): void {
  const entryIds = new Set<string>();
  entries.forEach((entry, index) => {
    const id = requireText(entry.id, `litany[${index}]`, 'id');
    if (entryIds.has(id)) {
      throw createFieldError(id, 'id', 'is a duplicate');
    }
    entryIds.add(id);

    if (!Number.isInteger(entry.target) || entry.target < 1) {
      throw createFieldError(id, 'target', `must be a positive integer, received ${entry.target}`);
    }
    validateEnumList(entry.versions, VERSIONS, id, 'versions');
    validateEnumList(entry.sessions, SESSIONS, id, 'sessions');

    const textSources = [entry.quranRanges, entry.textId, entry.textIdBySession];
    if (textSources.filter(source => source !== undefined).length !== 1) {
      throw createFieldError(
        id,
        'exactly one of quranRanges, textId and textIdBySession',
        'must be set',
      );
    }
  });
}

function validateEnumList(
  values: string[],
  allowedValues: readonly string[],
  itemId: string,
  field: string,
): void {
  for (const value of requireList(values, itemId, field)) {
    if (!allowedValues.includes(value)) {
      throw createFieldError(itemId, field, `has the unknown value "${value}"`);
    }
  }
}

function buildItem(
  entry: LitanyEntry,
  session: Session,
  order: number,
  library: TextLibrary,
): ContentItem {
  const id = `${session}-${entry.id}`;
  return {
    id,
    collection: session,
    versions: entry.versions,
    order,
    title: {
      ms: requireText(entry.title?.ms, id, 'title.ms'),
      en: requireText(entry.title?.en, id, 'title.en'),
    },
    target: entry.target,
    verses: getEntryVerses(entry, session, library, id),
  };
}

function getEntryVerses(
  entry: LitanyEntry,
  session: Session,
  library: TextLibrary,
  itemId: string,
): Verse[] {
  if (entry.quranRanges !== undefined) {
    return getQuranVerses(library, entry.quranRanges, entry.showBasmala ?? false, itemId);
  }
  const textId =
    entry.textId ??
    requireText(entry.textIdBySession?.[session], itemId, `textIdBySession.${session}`);
  return getSupplicationVerses(library, textId, itemId);
}
