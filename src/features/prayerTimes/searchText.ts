// Letters that Unicode decomposition does not reduce to ASCII, and apostrophes.
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  "'": '',
  '‘': '',
  '’': '',
};

// Variant spellings and abbreviations of words in Malaysian place names.
const STANDARD_SPELLINGS = new Map([
  ['ayer', 'air'],
  ['baharu', 'baru'],
  ['bahru', 'baru'],
  ['bharu', 'baru'],
  ['bkt', 'bukit'],
  ['kampong', 'kampung'],
  ['kg', 'kampung'],
  ['sg', 'sungai'],
  ['sri', 'seri'],
  ['sungei', 'sungai'],
  ['tanjong', 'tanjung'],
  ['tasek', 'tasik'],
  ['telok', 'teluk'],
  ['tg', 'tanjung'],
  ['tmn', 'taman'],
  ['ulu', 'hulu'],
]);

function removeAccent(character: string): string {
  return (
    CHARACTER_REPLACEMENTS[character] ?? character.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')
  );
}

/** Splits `text` into lower-case ASCII words, without accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  const unaccentedText = text.toLowerCase().replace(/[^a-z0-9 ]/g, removeAccent);
  return unaccentedText.match(/[a-z0-9]+/g) ?? [];
}

/** Returns the words of `text` as written and, if that differs, in the standard spelling. */
export function listSpellings(text: string): string[][] {
  const words = splitSearchWords(text);
  if (!words.some(word => STANDARD_SPELLINGS.has(word))) {
    return [words];
  }
  return [words, words.map(word => STANDARD_SPELLINGS.get(word) ?? word)];
}
