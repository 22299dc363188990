import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../projectDirectory';
import { readJsonFile } from '../content/jsonFiles';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist', 'bundles');
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export interface CompiledBundle {
  code: string;
  /** Relative to the project, with forward slashes. */
  sourcePaths: string[];
  bytecodeSize: number;
}

/** Builds the minified release bundle, and compiles it with the Gradle release build's flags. */
export function compileBundle(platform: 'android' | 'ios'): CompiledBundle {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no executable for platform "${process.platform}"`);
  }
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const sourceMapPath = `${bundlePath}.map`;

  execFileSync(
    process.execPath,
    [
      path.join(MODULES_DIRECTORY, 'react-native', 'cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=true',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { cwd: PROJECT_DIRECTORY },
  );
  execFileSync(path.join(MODULES_DIRECTORY, 'hermes-compiler', 'hermesc', hermescPath), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const { sources } = readJsonFile<{ sources: string[] }>(sourceMapPath);
  return {
    code: readFileSync(bundlePath, 'utf8'),
    sourcePaths: sources.map(source =>
      path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
    ),
    bytecodeSize: statSync(bytecodePath).size,
  };
}
