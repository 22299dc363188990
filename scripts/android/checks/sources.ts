import fs from 'node:fs';
import path from 'node:path';

import { ANDROID_SOURCE_DIRECTORY } from '../paths';

/** File contents by path relative to `android/app/src`. An image has empty contents. */
export type Sources = Record<string, string>;

export interface XmlTag {
  name: string;
  attributes: Record<string, string>;
}

export const MAIN_MANIFEST = 'main/AndroidManifest.xml';
export const RELEASE_MANIFEST = 'release/AndroidManifest.xml';

export function readSources(): Sources {
  const sources: Sources = {};
  const entries = fs.readdirSync(ANDROID_SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' });
  for (const entry of entries) {
    const file = entry.replaceAll(path.sep, '/');
    if (/\.(kt|xml)$/.test(file)) {
      const text = fs.readFileSync(path.join(ANDROID_SOURCE_DIRECTORY, file), 'utf8');
      sources[file] = text.replace(/<!--.*?-->/gs, '');
    } else if (file.endsWith('.png')) {
      sources[file] = '';
    }
  }
  return sources;
}

export function filterSources(sources: Sources, pathPattern: RegExp): [string, string][] {
  return Object.entries(sources).filter(([file]) => pathPattern.test(file));
}

/** Lists the opening tags of `xml`, which `xmllint` checks for well-formedness separately. */
export function parseTags(xml = ''): XmlTag[] {
  return [...xml.matchAll(/<([\w.-]+)([^>]*)>/g)].map(([, name = '', attributeText = '']) => ({
    name,
    attributes: Object.fromEntries(
      [...attributeText.matchAll(/([\w:]+)="([^"]*)"/g)].map(([, key, value]) => [key, value]),
    ),
  }));
}
