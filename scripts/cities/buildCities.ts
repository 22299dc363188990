import { DISTRICT_KIND, FIELD_SEPARATOR, type CityData } from '../../src/data/cityTypes';
import { listSpellings } from '../../src/features/prayerTimes/searchText';
import { findZone, listZones } from '../../src/features/prayerTimes/zones';
import { CITY_NAMES } from './cityLists';
import { findPopulation, selectWorldCities } from './geoNames';
import { isMalaysian, type SourceCity } from './sourceCity';
import { readTownFile } from './townFiles';

// Ranks a Malaysian town with a foreign city of this many times its population.
const MALAYSIAN_PRIORITY_FACTOR = 20;

// Ranks a district below the main towns and above the villages.
const NOMINAL_DISTRICT_POPULATION = 10_000;

// About 100 m. A prayer time changes by less than a second over that distance.
const COORDINATE_DECIMAL_COUNT = 3;

function listNames({ name }: SourceCity): [displayName: string, ...aliases: string[]] {
  const [displayName, ...aliases] = CITY_NAMES[name] ?? [name];
  return displayName === name ? [name, ...aliases] : [displayName, name, ...aliases];
}

/** Removes administrative wording, as in `Seluruh Negeri Perlis` and `Pokok Sena (Daerah Kecil)`. */
function shortenDistrictName(name: string): string {
  return name.replace(/^Seluruh Negeri | \((Daerah|Mukim) .*\)$/g, '');
}

function listDistricts(): SourceCity[] {
  return listZones().flatMap(({ code, districts, latitude, longitude }) =>
    districts.map(district => ({
      name: shortenDistrictName(district),
      region: code,
      latitude,
      longitude,
      population: NOMINAL_DISTRICT_POPULATION,
      isDistrict: true,
    })),
  );
}

/** Keeps the first of the cities that have the same region and, in any spelling, the same name. */
function removeDuplicates(cities: SourceCity[]): SourceCity[] {
  const citiesByKey = new Map<string, SourceCity>();
  for (const city of cities) {
    const standardSpelling = listSpellings(listNames(city)[0]).at(-1);
    const key = `${city.region} ${standardSpelling}`;
    if (!citiesByKey.has(key)) {
      citiesByKey.set(key, city);
    }
  }
  return [...citiesByKey.values()];
}

function getSearchPriority(city: SourceCity): number {
  return city.population * (isMalaysian(city) ? MALAYSIAN_PRIORITY_FACTOR : 1);
}

function formatDegrees(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

function formatCityRow(city: SourceCity): string {
  const [displayName, ...aliases] = listNames(city);
  return [
    displayName,
    city.region,
    formatDegrees(city.latitude),
    formatDegrees(city.longitude),
    city.isDistrict ? DISTRICT_KIND : '',
    ...aliases,
  ].join(FIELD_SEPARATOR);
}

function getCountryName(countryCode: string, language: string): string {
  const name = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }).of(
    countryCode,
  );
  if (name === undefined) {
    throw new Error(`Country code ${countryCode} has no name in language ${language}`);
  }
  return name;
}

function formatRegionRow(region: string): string {
  const zone = findZone(region);
  const fields = zone
    ? [region, 'MY', zone.state, zone.state]
    : [region, region, getCountryName(region, 'en'), getCountryName(region, 'ms')];
  return fields.join(FIELD_SEPARATOR);
}

/** Returns the contents of `src/data/generated/cities.json`. */
export function buildCities(): CityData {
  const towns = ['malaysia-towns.csv', 'additional-towns.csv']
    .flatMap(readTownFile)
    .map(town => ({ ...town, population: findPopulation(town) }));
  const cities = removeDuplicates([
    ...towns,
    ...listDistricts(),
    ...selectWorldCities(towns.filter(isMalaysian)),
  ]).sort((first, second) => getSearchPriority(second) - getSearchPriority(first));

  return {
    cityRows: cities.map(formatCityRow),
    regionRows: [...new Set(cities.map(city => city.region))].sort().map(formatRegionRow),
  };
}
