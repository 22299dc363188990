import type { ContentItem, LocalizedText, Verse } from './types';

/** In the order of the reference list. */
export const REFERENCE_TOPIC_IDS = [
  'funeral-prayer',
  'dua-after-adhan',
  'qunut',
  'wirid-after-prayer',
  'eid-takbir',
  'tarawih',
] as const;
export type ReferenceTopicId = (typeof REFERENCE_TOPIC_IDS)[number];

export const SPEAKERS = ['bilal', 'congregation', 'imam'] as const;
export type Speaker = (typeof SPEAKERS)[number];

/** The selected option ID, keyed by choice ID. */
export type SelectedChoices = Record<string, string>;

/** Accepted values, keyed by choice ID or section parameter. An absent key accepts any value. */
export type Condition = Record<string, string[]>;

export interface ChoiceOption {
  id: string;
  /** Short enough for a segmented control. */
  label: LocalizedText;
  /** Present where `label` is abbreviated. */
  accessibilityLabel?: LocalizedText;
}

export interface ReferenceChoice {
  id: string;
  label: LocalizedText;
  defaultOptionId: string;
  options: ChoiceOption[];
}

export interface TextVariant {
  when?: Condition;
  /** Keys of `ReferenceTopic.texts`. Their verses are concatenated in this order. */
  textIds: string[];
}

export interface InstructionStep {
  kind: 'instruction';
  id: string;
  when?: Condition;
  text: LocalizedText;
}

export interface RecitationStep extends Partial<Pick<ContentItem, 'title' | 'target'>> {
  kind: 'recitation';
  id: string;
  when?: Condition;
  isOptional?: boolean;
  speaker?: Speaker;
  /** Exactly one variant must match each selection for which the step is shown. */
  variants: TextVariant[];
}

/** Expands to the steps of `ReferenceTopic.sequences[id]`. */
export interface SequenceStep {
  kind: 'sequence';
  id: string;
  when?: Condition;
}

export type ReferenceStep = InstructionStep | RecitationStep | SequenceStep;

export interface ReferenceSection {
  id: string;
  when?: Condition;
  title: LocalizedText;
  /** The label in the jump list. */
  shortTitle: LocalizedText;
  /** The number displayed beside the title, such as the takbir number. */
  badge?: number;
  /** Fixed values that conditions in this section match in addition to the selected choices. */
  parameters?: Record<string, string>;
  steps: ReferenceStep[];
}

export interface ReferenceTopic {
  id: ReferenceTopicId;
  title: LocalizedText;
  summary: LocalizedText;
  /** Ordered by importance. Empty for a topic with one wording. */
  choices: ReferenceChoice[];
  sections: ReferenceSection[];
  /** Step lists that several sections share, keyed by sequence ID. */
  sequences?: Record<string, ReferenceStep[]>;
  /** Keyed by text ID. */
  texts: Record<string, Verse[]>;
}

/** The content of `generated/reference.json`. */
export interface ReferenceContent {
  topics: ReferenceTopic[];
}

export type ResolvedInstruction = Omit<InstructionStep, 'when'>;

export interface ResolvedRecitation extends Pick<ContentItem, 'target' | 'verses'> {
  kind: 'recitation';
  id: string;
  title?: LocalizedText;
  isOptional: boolean;
  speaker?: Speaker;
}

/** `id` is `<section ID>/<step ID>`, which is unique within the resolved topic. */
export type ResolvedStep = ResolvedInstruction | ResolvedRecitation;

export interface ResolvedSection extends Pick<
  ReferenceSection,
  'id' | 'title' | 'shortTitle' | 'badge'
> {
  steps: ResolvedStep[];
}
