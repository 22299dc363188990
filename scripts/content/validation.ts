const ELLIPSIS_PATTERN = /…|\.\s?\.\s?\./;
const PLACEHOLDER_PATTERN = /\b(?:todo|tbd|fixme|placeholder|lorem ipsum|x{3,})\b|\?{2,}|\{\{/i;

export function createFieldError(itemId: string, field: string, problem: string): Error {
  return new Error(`Item "${itemId}": ${field} ${problem}`);
}

/** Returns `value` unmodified: trimming or normalizing it would alter the Quran text. */
export function requireText(value: unknown, itemId: string, field: string): string {
  if (typeof value !== 'string') {
    throw createFieldError(itemId, field, 'is missing');
  }
  if (value.trim() === '') {
    throw createFieldError(itemId, field, 'is empty');
  }
  if (ELLIPSIS_PATTERN.test(value)) {
    throw createFieldError(itemId, field, 'contains an ellipsis');
  }
  if (PLACEHOLDER_PATTERN.test(value)) {
    throw createFieldError(itemId, field, 'contains a placeholder');
  }
  return value;
}

export function requireList<Element>(
  list: Element[] | undefined,
  itemId: string,
  field: string,
): Element[] {
  if (!Array.isArray(list)) {
    throw createFieldError(itemId, field, 'is missing');
  }
  if (list.length === 0) {
    throw createFieldError(itemId, field, 'is empty');
  }
  return list;
}
