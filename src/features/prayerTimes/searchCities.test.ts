import { searchCities } from './searchCities';
import { listZones } from './zones';

function searchNames(query, limit?) {
  return searchCities(query, limit).map(city => city.name);
}

it('ranks the largest Malaysian towns first', () => {
  expect(searchNames('kota', 3)).toEqual(['Kota Bharu', 'Kota Kinabalu', 'Kota Tinggi']);
});

it.each([
  ['  kUALA    lumpur ', 'Kuala Lumpur'],
  ['KL', 'Kuala Lumpur'],
  ['JB', 'Johor Bahru'],
  ['Johor Baru', 'Johor Bahru'],
  ['johor bah', 'Johor Bahru'],
  ['sg. petani', 'Sungai Petani'],
  ['George Town', 'George Town'],
  ['Georgetown', 'George Town'],
  ['Penang', 'George Town'],
  ['Pulau Pinang', 'George Town'],
  ['Malacca', 'Melaka'],
  ['Mecca', 'Makkah'],
  ['Makkah', 'Makkah'],
  ['Medina', 'Madinah'],
  ['tromso', 'Tromsø'],
  ['sao paulo', 'São Paulo'],
  ['Kúching', 'Kuching'],
  ['İSTANBUL', 'Istanbul'],
  ['lon', 'London'],
  ['kinabalu', 'Kota Kinabalu'],
  ['hulu selangor', 'Hulu Selangor'],
  ['jepun', 'Tokyo'],
])('returns the best match for "%s" first', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

it.each(['SGR01', 'sgr 01', 'sgr 1'])('returns only cities of the zone for "%s"', query => {
  expect(new Set(searchCities(query).map(city => city.zone))).toEqual(new Set(['SGR01']));
});

it('finds each of the 69 zones by its code', () => {
  const foundZones = listZones().filter(({ code }) => searchCities(code)[0]?.zone === code);

  expect(foundZones).toHaveLength(69);
});

it('narrows a shared name by state', () => {
  expect(searchCities('kepala batas kedah').map(city => city.zone)).toEqual(['KDH01']);
});

it('lists a town that is also a district once', () => {
  expect(searchNames('Kota Tinggi')).toEqual(['Kota Tinggi']);
});

it('names the country in both languages', () => {
  expect(searchCities('Cairo')[0].regionName).toEqual({ en: 'Egypt', ms: 'Mesir' });
});

it.each(['', '   ', '.*', 'zzzz'])('returns nothing for "%s"', query => {
  expect(searchCities(query)).toEqual([]);
});
