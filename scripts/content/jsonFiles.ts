import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../projectDirectory';

export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src', 'data', 'generated');

/** `Value` is not checked at run time; the caller validates the fields that it uses. */
export function readJsonFile<Value>(filePath: string): Value {
  const json = readFileSync(filePath, 'utf8');
  try {
    return JSON.parse(json) as Value;
  } catch (error) {
    throw new Error(`${filePath} is not valid JSON`, { cause: error });
  }
}

export function writeGeneratedFile(fileName: string, value: unknown): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(value)}\n`);
}
