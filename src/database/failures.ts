export type DatabaseFailure = 'corrupt' | 'diskFull' | 'newerSchema' | 'unknown';

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version ${storedVersion} is newer than the supported version ${supportedVersion}`);
  }
}

/** Matches SQLite's own messages, because the native library does not pass its result codes on. */
export function classifyFailure(error: unknown): DatabaseFailure {
  if (error instanceof NewerSchemaError) {
    return 'newerSchema';
  }
  const message = error instanceof Error ? error.message : '';
  if (/malformed|not a database/i.test(message)) {
    return 'corrupt';
  }
  return /disk is full|no space left/i.test(message) ? 'diskFull' : 'unknown';
}
