import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../projectDirectory';
import type { Step } from './scenario';

const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src');

/** The check runs these directly, outside the scenario. */
const DATABASE_FILES = ['commitOnce.ts', 'migrate.ts'].map(name => path.join('database', name));

function listFilesWithSql(): string[] {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { encoding: 'utf8', recursive: true })
    .filter(file => /(?<!\.test)\.tsx?$/.test(file) && !DATABASE_FILES.includes(file))
    .map(file => path.join(SOURCE_DIRECTORY, file))
    .filter(file => /\bsql: ['"`A-Z]/.test(fs.readFileSync(file, 'utf8')));
}

/** Reports each function that a module with SQL exports and that no step calls. */
export function findUncoveredFunctions(steps: Step[]): string[] {
  const coveredFunctions = new Set<unknown>(steps.map(step => step.repositoryFunction));
  return listFilesWithSql().flatMap(file =>
    Object.entries(require(file))
      .filter(([, value]) => typeof value === 'function' && !coveredFunctions.has(value))
      .map(([name]) => `${path.basename(file)}: ${name} has no step in appSql/scenario.ts`),
  );
}
