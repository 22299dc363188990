import fs from 'node:fs';
import path from 'node:path';

import { runCommand } from './commands';
import { PROJECT_DIRECTORY } from '../projectDirectory';
import { ANDROID_SOURCE_DIRECTORY } from './paths';

interface LinkedLibrary {
  platforms: { android: { sourceDir: string } | null; ios: object | null };
}

const GENERATED_SPEC_PATH =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeWidgetsSpec.java';
const MODULE_PATH = path.join(
  ANDROID_SOURCE_DIRECTORY,
  'main/java/my/teduh/app/widget/WidgetsModule.kt',
);

function readLinkedLibraries(): Record<string, LinkedLibrary> {
  return JSON.parse(runCommand('react-native', ['config'])).dependencies;
}

/** Lists the direct dependencies that have native code, which a podspec indicates. */
function listNativeDependencies(): string[] {
  const packageJson = fs.readFileSync(path.join(PROJECT_DIRECTORY, 'package.json'), 'utf8');
  return Object.keys(JSON.parse(packageJson).dependencies).filter(name => {
    const files = fs.readdirSync(path.join(PROJECT_DIRECTORY, 'node_modules', name));
    return name !== 'react-native' && files.some(file => file.endsWith('.podspec'));
  });
}

export function findAutolinkingErrors(): string[] {
  const libraries = readLinkedLibraries();
  return listNativeDependencies().flatMap(name =>
    (['android', 'ios'] as const)
      .filter(platform => !libraries[name]?.platforms[platform])
      .map(platform => `${name} is not autolinked on ${platform}`),
  );
}

export function readLibraryManifests(): string[] {
  return Object.values(readLinkedLibraries())
    .flatMap(({ platforms }) => (platforms.android ? [platforms.android.sourceDir] : []))
    .flatMap(directory =>
      fs
        .readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter(file => /^src.main.AndroidManifest\w*\.xml$/.test(file))
        .map(file => fs.readFileSync(path.join(directory, file), 'utf8')),
    );
}

/** Runs codegen for both platforms and compares the generated class with its implementation. */
export function findCodegenErrors(outputDirectory: string): string[] {
  runCommand('react-native', [
    'codegen',
    '--source',
    'app',
    '--platform',
    'all',
    '--outputPath',
    outputDirectory,
  ]);
  const spec = fs.readFileSync(path.join(outputDirectory, GENERATED_SPEC_PATH), 'utf8');
  const implementation = fs.readFileSync(MODULE_PATH, 'utf8');
  return [...spec.matchAll(/public abstract \S+ (\w+)\(/g)]
    .filter(([, method]) => !implementation.includes(`override fun ${method}(`))
    .map(([, method]) => `WidgetsModule does not override ${method}`);
}
