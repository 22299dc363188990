// The code point of zero in Arabic-Indic, Extended Arabic-Indic and fullwidth digits.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0xff10];

/** Replaces the digits that other keyboard layouts produce with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, digit => {
    const values = ZERO_CODE_POINTS.map(zero => digit.charCodeAt(0) - zero);
    return String(values.find(value => value >= 0 && value <= 9));
  });
}
