import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, readJsonFile } from './jsonFiles';

interface PackageManifest {
  version: string;
  license: string;
  dependencies: Record<string, string>;
}

interface Licence {
  /** `<package>: <copyright line>` for each package under this licence. */
  holders: string[];
  text: string;
}

const MIT_TEXT_START = 'Permission is hereby granted';

function getPackageDirectory(packageName: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
}

function readManifest(directory: string): PackageManifest {
  return readJsonFile<PackageManifest>(path.join(directory, 'package.json'));
}

/** Returns an empty string for a package that ships no licence file. */
function readLicenceText(packageName: string, filePattern: RegExp = /^licen[cs]e/i): string {
  const directory = getPackageDirectory(packageName);
  const fileName = readdirSync(directory).find(name => filePattern.test(name));
  const text = fileName ? readFileSync(path.join(directory, fileName), 'utf8') : '';
  return text.replace(/\r/g, '');
}

/** Joins hard-wrapped lines, so that the text wraps at the width of the screen. */
function unwrapLines(text: string): string {
  return text.replace(/(?<=\S) *\n(?=\S)/g, ' ').trim();
}

function formatHolder(packageName: string): string {
  const copyrightLine = /^Copyright .*/m.exec(readLicenceText(packageName))?.[0];
  return copyrightLine ? `${packageName}: ${copyrightLine}` : packageName;
}

/** Collects the app's version, and the licences of its direct dependencies and fonts. */
export function buildAbout(): { appVersion: string; licences: Licence[] } {
  const { version, dependencies } = readManifest(PROJECT_DIRECTORY);
  const packageNames = Object.keys(dependencies);
  const mitNames = packageNames.filter(
    name => readManifest(getPackageDirectory(name)).license === 'MIT',
  );
  const mitText = readLicenceText('react');
  const fontText = readLicenceText('@expo-google-fonts/manrope', /^LICENSE_FONT$/);
  const licences = [
    { holders: mitNames.map(formatHolder), text: mitText.slice(mitText.indexOf(MIT_TEXT_START)) },
    ...packageNames
      .filter(name => !mitNames.includes(name))
      .map(name => ({ holders: [name], text: readLicenceText(name) })),
    {
      holders: ['Amiri Quran', 'Manrope', 'Plus Jakarta Sans'],
      text: fontText.slice(fontText.indexOf('SIL OPEN FONT LICENSE')).replace(/^-+$/gm, ''),
    },
  ];
  return {
    appVersion: version,
    licences: licences.map(({ holders, text }) => ({ holders, text: unwrapLines(text) })),
  };
}
