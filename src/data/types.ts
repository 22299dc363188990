export const LANGUAGES = ['ms', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SESSIONS = ['morning', 'evening'] as const;
export type Session = (typeof SESSIONS)[number];

export const VERSIONS = ['short', 'full'] as const;
export type Version = (typeof VERSIONS)[number];

export type LocalizedText = Record<Language, string>;

export interface Verse {
  arabic: string;
  translit: string;
  translation: LocalizedText;
  /** `surah:ayah`. Absent from supplications and from an unnumbered basmala. */
  ref?: string;
}

export interface ContentItem {
  /** Stored progress refers to this value, so it never changes. */
  id: string;
  collection: Session | 'reference';
  topic?: string;
  versions: Version[];
  order: number;
  title: LocalizedText;
  target: number;
  verses: Verse[];
}
