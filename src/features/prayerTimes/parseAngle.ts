import { normalizeDigits } from '../input/digits';

export type Axis = 'latitude' | 'longitude';

export interface Angle {
  /** Negative to the south and west. */
  degrees: number;
  /** The axis that the hemisphere letter implies, or null without a letter. */
  axis: Axis | null;
  /** True for a minus sign combined with a hemisphere letter, as in `-3.1 S`. */
  hasAmbiguousSign: boolean;
}

interface Hemisphere {
  axis: Axis;
  sign: 1 | -1;
  /** English, Malay (utara, selatan, timur, barat) and Indonesian. No two of them conflict. */
  abbreviations: string[];
}

const HEMISPHERES: Hemisphere[] = [
  { axis: 'latitude', sign: 1, abbreviations: ['N', 'U', 'LU'] },
  { axis: 'latitude', sign: -1, abbreviations: ['S', 'LS'] },
  { axis: 'longitude', sign: 1, abbreviations: ['E', 'T', 'BT'] },
  { axis: 'longitude', sign: -1, abbreviations: ['W', 'B', 'BB'] },
];

const NUMBER = '(\\d+(?:[.,]\\d+)?|\\.\\d+)';
const LETTERS = '([A-Z]{1,2})';
const MINUTES_AND_SECONDS = `(?: ?${NUMBER}'(?: ?${NUMBER}")?)?`;
const ANGLE_PATTERN = new RegExp(
  `^${LETTERS}? ?([+-])? ?${NUMBER}(?: ?°${MINUTES_AND_SECONDS})? ?${LETTERS}?$`,
);

/** Maps the typographic variants that keyboards and map apps produce to one form. */
export function normalizeAngleText(text: string): string {
  return normalizeDigits(text)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"')
    .replace(/\u066b/g, '.')
    .replace(/[\s()\u200e\u200f]+/g, ' ')
    .trim()
    .toUpperCase();
}

function parseDecimal(text: string = '0'): number {
  return Number(text.replace(',', '.'));
}

/** Parses one angle from the output of `normalizeAngleText`. Returns null for anything else. */
export function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const [, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const minutes = parseDecimal(minutesText);
  const seconds = parseDecimal(secondsText);
  if (minutes >= 60 || seconds >= 60 || (prefix && suffix)) {
    return null;
  }
  const magnitude = parseDecimal(degreesText) + minutes / 60 + seconds / 3600;

  const abbreviation = prefix ?? suffix;
  if (abbreviation === undefined) {
    return { degrees: sign === '-' ? -magnitude : magnitude, axis: null, hasAmbiguousSign: false };
  }
  const hemisphere = HEMISPHERES.find(({ abbreviations }) => abbreviations.includes(abbreviation));
  if (hemisphere === undefined) {
    return null;
  }
  return {
    degrees: hemisphere.sign * magnitude,
    axis: hemisphere.axis,
    hasAmbiguousSign: sign === '-',
  };
}
