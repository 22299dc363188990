/** `npm run test:android`: everything about the Android project that runs without the SDK. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { findAppSqlErrors } from './appSql/findAppSqlErrors';
import { findUnsupportedViews } from './checks/layouts';
import {
  findBackupErrors,
  findExportedComponents,
  findPermissionErrors,
  findUnresolvedClasses,
} from './checks/manifest';
import { findTranslationErrors, findUnresolvedReferences } from './checks/resources';
import { filterSources, readSources } from './checks/sources';
import { runCommand, spawnCommand } from './commands';
import { runKotlinTests } from './kotlinTests';
import { findWidgetSqlErrors } from './minimumSqlite';
import { findAutolinkingErrors, findCodegenErrors, readLibraryManifests } from './nativeModules';
import { ANDROID_SOURCE_DIRECTORY } from './paths';
import { runAsyncCheck, runCheck, runSuite, type TestCounts } from './testResults';

function runLinter(command: string, args: string[]): TestCounts {
  return runSuite(command, () => {
    runCommand(command, args);
    return { passed: 1, failed: 0 };
  });
}

function runJestTests(): TestCounts {
  const { status, stdout, stderr } = spawnCommand('jest', ['--json', 'scripts/android']);
  const report = JSON.parse(stdout);
  if (status !== 0) {
    console.error(stderr);
  }
  // A test file that fails to load has no failed test, but a nonzero exit status.
  return { passed: report.numPassedTests, failed: status === 0 ? 0 : report.numFailedTests || 1 };
}

async function runAllChecks(): Promise<void> {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'teduh-android-'));
  const sources = readSources();
  const xmlPaths = filterSources(sources, /\.xml$/).map(([file]) =>
    path.join(ANDROID_SOURCE_DIRECTORY, file),
  );

  const results = [
    runSuite('Kotlin tests', () => runKotlinTests(outputDirectory)),
    runLinter('ktlint', ['android/app/src/**/*.kt', 'android/widget-tests/*.kt']),
    runLinter('xmllint', ['--noout', ...xmlPaths]),
    runCheck('resource references', () => findUnresolvedReferences(sources)),
    runCheck('translations', () => findTranslationErrors(sources)),
    runCheck('RemoteViews layouts', () => findUnsupportedViews(sources)),
    runCheck('manifest classes', () => findUnresolvedClasses(sources)),
    runCheck('unexported components', () => findExportedComponents(sources)),
    runCheck('cloud backup', () => findBackupErrors(sources)),
    runCheck('release permissions', () => findPermissionErrors(sources, readLibraryManifests())),
    runSuite('tests of the checks', runJestTests),
    runCheck('migrations and widget SQL on SQLite 3.9.2', () =>
      findWidgetSqlErrors(path.join(outputDirectory, 'widget-sql.db')),
    ),
    await runAsyncCheck('app SQL on SQLite 3.9.2', () =>
      findAppSqlErrors(path.join(outputDirectory, 'app-sql.db')),
    ),
    runCheck('autolinking', findAutolinkingErrors),
    runCheck('codegen', () => findCodegenErrors(path.join(outputDirectory, 'codegen'))),
  ];
  fs.rmSync(outputDirectory, { recursive: true });

  const passedCount = results.reduce((sum, { passed }) => sum + passed, 0);
  const failedCount = results.reduce((sum, { failed }) => sum + failed, 0);
  console.log(`${passedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
}

runAllChecks();
