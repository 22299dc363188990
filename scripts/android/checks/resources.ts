import { filterSources, parseTags, type Sources } from './sources';

// AppCompat defines the resources that React Native's rn_edit_text_material.xml uses.
const APPCOMPAT_RESOURCE_PATTERN = /\/abc_/;

/** Returns `type/name` for each resource that exists without a language or night qualifier. */
function listDefaultResources(sources: Sources): Set<string> {
  const resources = new Set<string>();
  for (const [file, text] of filterSources(sources, /^main\/res\/(?![a-z]+-(ms|night)\b)/)) {
    const [, type, name] = file.match(/^main\/res\/([a-z]+)[^/]*\/(\w+)\./) ?? [];
    if (type === 'values') {
      parseTags(text).forEach(tag => resources.add(`${tag.name}/${tag.attributes.name}`));
    } else {
      resources.add(`${type}/${name}`);
      [...text.matchAll(/@\+id\/(\w+)/g)].forEach(([, id]) => resources.add(`id/${id}`));
    }
  }
  return resources;
}

export function findUnresolvedReferences(sources: Sources): string[] {
  const resources = listDefaultResources(sources);
  return Object.entries(sources).flatMap(([file, text]) => {
    const pattern = file.endsWith('.kt') ? /(?<![\w.])R\.(\w+)\.(\w+)/g : /@(\w+)\/([\w.]+)/g;
    return [...text.matchAll(pattern)]
      .map(([, type, name]) => `${type}/${name}`)
      .filter(resource => !resources.has(resource) && !APPCOMPAT_RESOURCE_PATTERN.test(resource))
      .map(resource => `${file}: ${resource} is not defined`);
  });
}

/** Maps each translatable string's name to its format specifiers. */
function listTranslatableStrings(xml = ''): Map<string, string> {
  return new Map(
    [...xml.matchAll(/<string name="(\w+)">([^<]*)</g)].map(([, name = '', text = '']) => [
      name,
      (text.match(/%\d\$,?[a-z]/g) ?? []).sort().join(),
    ]),
  );
}

export function findTranslationErrors(sources: Sources): string[] {
  const english = listTranslatableStrings(sources['main/res/values/strings.xml']);
  const malay = listTranslatableStrings(sources['main/res/values-ms/strings.xml']);
  return [...new Set([...english.keys(), ...malay.keys()])]
    .filter(name => english.get(name) !== malay.get(name))
    .map(name => `string/${name} is missing in one language or has different format specifiers`);
}
