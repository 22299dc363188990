import type { Coordinates } from '../../services/location';
import { normalizeAngleText, parseAngle, type Angle, type Axis } from './parseAngle';

export type CoordinateField = Axis;

export type CoordinateErrorCode =
  | 'empty'
  | 'notANumber'
  | 'outOfRange'
  /** The text has several readings, such as `3, 139` or `-3.1 S`. */
  | 'ambiguous'
  /** The hemisphere letter belongs to the other field, such as a latitude of `3.1 E`. */
  | 'wrongHemisphere'
  /** The value differs from the one in the pair that the other field holds. */
  | 'conflictsWithPair';

export type CoordinateErrors = Partial<Record<CoordinateField, CoordinateErrorCode>>;

export type CoordinatesResult =
  { status: 'valid'; coordinates: Coordinates } | { status: 'invalid'; errors: CoordinateErrors };

type AnglePair = Record<Axis, Angle>;

/** Degrees, or the reason that the field has no value. */
type FieldValue = number | CoordinateErrorCode;

export const MAX_DEGREES: Record<CoordinateField, number> = { latitude: 90, longitude: 180 };

/** Returns each way to divide `text` at one separator into two angles. */
function listSplits(text: string): [string, string][] {
  return [...text.matchAll(/[ ,;]+/g)]
    .map(({ 0: separator, index = 0 }): [string, string] => [
      text.slice(0, index),
      text.slice(index + separator.length),
    ])
    .filter(parts => parts.every(part => parseAngle(part) !== null));
}

function parsePair(text: string): AnglePair | null {
  const [split, ...otherSplits] = listSplits(text);
  // A bare integer can be half of a number with a decimal comma: `3,139` or `3, 139`.
  if (!split || otherSplits.length > 0 || split.some(part => /^[+-]?\d+$/.test(part))) {
    return null;
  }
  const [first, second] = split.map(parseAngle);
  if (!first || !second) {
    return null;
  }
  return first.axis === 'longitude' && second.axis === 'latitude'
    ? { latitude: second, longitude: first }
    : { latitude: first, longitude: second };
}

function validateAngle(angle: Angle, field: CoordinateField): FieldValue {
  if (angle.axis !== null && angle.axis !== field) {
    return 'wrongHemisphere';
  }
  if (angle.hasAmbiguousSign) {
    return 'ambiguous';
  }
  return Math.abs(angle.degrees) <= MAX_DEGREES[field] ? angle.degrees : 'outOfRange';
}

function parseOwnValue(text: string, field: CoordinateField): FieldValue {
  if (text === '') {
    return 'empty';
  }
  const angle = parseAngle(text) ?? parsePair(text)?.[field];
  if (angle) {
    return validateAngle(angle, field);
  }
  return listSplits(text).length > 0 ? 'ambiguous' : 'notANumber';
}

function parseField(text: string, otherText: string, field: CoordinateField): FieldValue {
  const ownValue = parseOwnValue(text, field);
  const otherPair = parsePair(otherText);
  if (otherPair === null) {
    return ownValue;
  }
  const pairValue = validateAngle(otherPair[field], field);
  return ownValue === 'empty' || ownValue === pairValue ? pairValue : 'conflictsWithPair';
}

/** Parses the two fields of the coordinates form. Either field may hold a whole pair. */
export function parseCoordinates(latitudeInput: string, longitudeInput: string): CoordinatesResult {
  const latitudeText = normalizeAngleText(latitudeInput);
  const longitudeText = normalizeAngleText(longitudeInput);
  const latitude = parseField(latitudeText, longitudeText, 'latitude');
  const longitude = parseField(longitudeText, latitudeText, 'longitude');
  if (typeof latitude === 'number' && typeof longitude === 'number') {
    return { status: 'valid', coordinates: { latitude, longitude } };
  }
  const errors: CoordinateErrors = {};
  if (typeof latitude === 'string') {
    errors.latitude = latitude;
  }
  if (typeof longitude === 'string') {
    errors.longitude = longitude;
  }
  return { status: 'invalid', errors };
}
