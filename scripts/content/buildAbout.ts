import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../projectDirectory';
import { readJsonFile } from './jsonFiles';

interface PackageManifest {
  version: string;
  license: string;
  dependencies: Record<string, string>;
}

interface Work {
  name: string;
  /** Empty where the licence text holds it, or the package has none. */
  copyright: string;
}

interface Licence {
  works: Work[];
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

function describePackage(name: string): Work {
  return { name, copyright: /^Copyright .*/m.exec(readLicenceText(name))?.[0] ?? '' };
}

/** The first line is the font's copyright line. */
function readFontLicence(fontName: string): string {
  const packageName = `@expo-google-fonts/${fontName.toLowerCase().replaceAll(' ', '-')}`;
  return readLicenceText(packageName, /^LICENSE_FONT$/);
}

function describeFont(name: string): Work {
  return { name, copyright: readFontLicence(name).split('\n')[0]! };
}

/** Collects the app's version, and the licences of its direct dependencies and fonts. */
export function buildAbout(): { appVersion: string; licences: Licence[] } {
  const { version, dependencies } = readManifest(PROJECT_DIRECTORY);
  const packageNames = Object.keys(dependencies);
  const mitNames = packageNames.filter(
    name => readManifest(getPackageDirectory(name)).license === 'MIT',
  );
  const mitText = readLicenceText('react');
  const fontText = readFontLicence('Manrope');
  const licences = [
    { works: mitNames.map(describePackage), text: mitText.slice(mitText.indexOf(MIT_TEXT_START)) },
    ...packageNames
      .filter(name => !mitNames.includes(name))
      .map(name => ({ works: [{ name, copyright: '' }], text: readLicenceText(name) })),
    {
      works: ['Amiri Quran', 'Manrope', 'Plus Jakarta Sans'].map(describeFont),
      text: fontText.slice(fontText.indexOf('SIL OPEN FONT LICENSE')).replace(/^-+$/gm, ''),
    },
  ];
  return {
    appVersion: version,
    licences: licences.map(({ works, text }) => ({ works, text: unwrapLines(text) })),
  };
}
