import { buildCities } from './buildCities';
import { CITY_NAMES } from './cityLists';

const { cityRows, regionRows } = buildCities();
const cityFields = cityRows.map(row => row.split('|'));

it('includes about 500 cities outside Malaysia', () => {
  const worldCityCount = cityFields.filter(([, region]) => region.length === 2).length;

  expect(worldCityCount).toBeGreaterThan(450);
  expect(worldCityCount).toBeLessThan(600);
});

it('has a region row for each of the 69 JAKIM zones', () => {
  expect(regionRows.filter(row => row.includes('|MY|'))).toHaveLength(69);
});

it('applies every entry of CITY_NAMES to a city', () => {
  const names = new Set(cityFields.flat());

  expect(Object.keys(CITY_NAMES).filter(name => !names.has(name))).toEqual([]);
});

it('stays within 60 kB', () => {
  expect(Buffer.byteLength(JSON.stringify({ cityRows, regionRows }))).toBeLessThan(60_000);
});
