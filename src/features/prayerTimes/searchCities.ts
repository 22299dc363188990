import type { City } from '../../data/cityTypes';
import { listCities } from './cities';
import { listSpellings, splitSearchWords } from './searchText';

const DEFAULT_RESULT_LIMIT = 20;

/** Each string holds its terms between spaces, so one substring test checks all of them. */
interface IndexEntry {
  city: City;
  /** Each name and alias without its own spaces: ` georgetown penang `. */
  joinedNames: string;
  /** The words of each name and alias: ` george town penang `. */
  nameWords: string;
  /** `nameWords`, and the words of the region name. */
  allWords: string;
  /** The zone code with and without its leading zero: ` sgr01 sgr1 `. */
  zoneCodes: string;
}

type Matcher = (entry: IndexEntry) => boolean;

let cachedIndex: IndexEntry[] | null = null;

function joinTerms(terms: string[]): string {
  return ` ${terms.join(' ')} `;
}

function listZoneCodes({ zone }: City): string[] {
  return zone === null ? [] : [zone, zone.replace(/0(?=\d)/, '')].flatMap(splitSearchWords);
}

function createIndexEntry(city: City): IndexEntry {
  const spellings = [city.name, ...city.aliases].flatMap(listSpellings);
  const nameWords = joinTerms(spellings.flat());
  const regionWords = splitSearchWords(`${city.regionName.en} ${city.regionName.ms}`);
  return {
    city,
    joinedNames: joinTerms(spellings.map(words => words.join(''))),
    nameWords,
    allWords: nameWords + joinTerms(regionWords),
    zoneCodes: joinTerms(listZoneCodes(city)),
  };
}

function getIndex(): IndexEntry[] {
  cachedIndex ??= listCities().map(createIndexEntry);
  return cachedIndex;
}

/** Returns the matchers for one spelling of the query, from the best match to the weakest. */
function createMatchers(words: string[]): Matcher[] {
  const namePrefix = ` ${words.join('')}`;
  const wholeName = `${namePrefix} `;
  const wordPrefixes = words.map(word => ` ${word}`);
  return [
    entry => entry.joinedNames.includes(wholeName),
    entry => entry.joinedNames.includes(namePrefix),
    entry => wordPrefixes.every(prefix => entry.nameWords.includes(prefix)),
    entry => wordPrefixes.every(prefix => entry.allWords.includes(prefix)),
    entry => entry.zoneCodes.includes(namePrefix),
  ];
}

/** Returns the best matches for `query`. Equally good matches are in order of search priority. */
export function searchCities(query: string, limit: number = DEFAULT_RESULT_LIMIT): City[] {
  const spellings = listSpellings(query).filter(words => words.length > 0);
  const rankedMatchers = spellings
    .flatMap(words => createMatchers(words).map((isMatch, rank) => ({ isMatch, rank })))
    .sort((first, second) => first.rank - second.rank);

  const results = new Set<City>();
  for (const { isMatch } of rankedMatchers) {
    if (results.size >= limit) {
      break;
    }
    getIndex()
      .filter(isMatch)
      .forEach(entry => results.add(entry.city));
  }
  return [...results].slice(0, limit);
}
