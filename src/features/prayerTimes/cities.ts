import { DISTRICT_KIND, FIELD_SEPARATOR, type City } from '../../data/cityTypes';
// Read these only inside functions: Metro's inline requires then defer the file to its first use.
import { cityRows, regionRows } from '../../data/generated/cities.json';

type Region = Pick<City, 'countryCode' | 'regionName' | 'zone'>;

let cachedCities: City[] | null = null;

function parseRegion(row: string): [string, Region] {
  const [key = '', countryCode = '', en = '', ms = ''] = row.split(FIELD_SEPARATOR);
  return [key, { countryCode, regionName: { en, ms }, zone: key === countryCode ? null : key }];
}

function parseCities(): City[] {
  const regions = new Map(regionRows.map(parseRegion));
  return cityRows.map((row, id) => {
    const [name = '', regionKey = '', latitude, longitude, kind, ...aliases] =
      row.split(FIELD_SEPARATOR);
    const region = regions.get(regionKey);
    if (region === undefined) {
      throw new Error(`City ${name} refers to the unknown region ${regionKey}`);
    }
    return {
      id,
      name,
      aliases,
      ...region,
      coordinates: { latitude: Number(latitude), longitude: Number(longitude) },
      isDistrict: kind === DISTRICT_KIND,
    };
  });
}

/** Returns the bundled cities in descending search priority. The first call parses them. */
export function listCities(): readonly City[] {
  cachedCities ??= parseCities();
  return cachedCities;
}
