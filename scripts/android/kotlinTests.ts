import fs from 'node:fs';
import path from 'node:path';

import { runCommand, spawnCommand } from './commands';
import { createMigratedDatabase } from './minimumSqlite';
import { WIDGET_CORE_DIRECTORY, WIDGET_TEST_DIRECTORY } from './paths';
import type { TestCounts } from './testResults';

const TEST_PACKAGE = 'my.teduh.app.widget.core';
const DEBIAN_JARS = ['junit4', 'hamcrest', 'sqlite-jdbc'].map(
  name => `/usr/share/java/${name}.jar`,
);

// Debian ships the JDBC driver's native library outside the jar, where only its own JVM looks.
const DEBIAN_JNI_DIRECTORIES = ['/usr/lib/x86_64-linux-gnu/jni', '/usr/lib/aarch64-linux-gnu/jni'];

function getLibraryClasspath(): string {
  const jars = process.env.WIDGET_TEST_CLASSPATH?.split(path.delimiter) ?? DEBIAN_JARS;
  const missingJars = jars.filter(jar => !fs.existsSync(jar));
  if (missingJars.length > 0) {
    throw new Error(
      `Missing ${missingJars.join(', ')}. Install the Debian packages junit4 and ` +
        'libxerial-sqlite-jdbc-java, or set WIDGET_TEST_CLASSPATH.',
    );
  }
  return jars.join(path.delimiter);
}

function listTestClasses(): string[] {
  return fs
    .readdirSync(WIDGET_TEST_DIRECTORY)
    .filter(file => file.endsWith('Test.kt'))
    .map(file => `${TEST_PACKAGE}.${path.basename(file, '.kt')}`);
}

function parseJunitCounts(output: string): TestCounts {
  const success = output.match(/^OK \((\d+) tests?\)/m);
  if (success) {
    return { passed: Number(success[1]), failed: 0 };
  }
  const failure = output.match(/^Tests run: (\d+), +Failures: (\d+)/m);
  if (!failure) {
    throw new Error(`JUnit printed no summary:\n${output}`);
  }
  return { passed: Number(failure[1]) - Number(failure[2]), failed: Number(failure[2]) };
}

/** Compiles the widgets' platform-independent code without the Android SDK and runs its tests. */
export function runKotlinTests(outputDirectory: string): TestCounts {
  const classpath = getLibraryClasspath();
  const databasePath = path.join(outputDirectory, 'migrated.db');
  const jarPath = path.join(outputDirectory, 'widget-tests.jar');
  createMigratedDatabase(databasePath);
  runCommand('kotlinc', [
    WIDGET_CORE_DIRECTORY,
    WIDGET_TEST_DIRECTORY,
    '-Werror',
    '-include-runtime',
    '-classpath',
    classpath,
    '-d',
    jarPath,
  ]);
  const { stdout, stderr } = spawnCommand('java', [
    `-Djava.library.path=${DEBIAN_JNI_DIRECTORIES.join(path.delimiter)}`,
    `-Dteduh.migratedDatabase=${databasePath}`,
    '-classpath',
    [jarPath, classpath].join(path.delimiter),
    'org.junit.runner.JUnitCore',
    ...listTestClasses(),
  ]);
  const counts = parseJunitCounts(stdout + stderr);
  if (counts.failed > 0) {
    console.error(stdout + stderr);
  }
  return counts;
}
