import { searchCities } from './searchCities';
import {
  suggestLocationForCity,
  suggestLocationForCoordinates,
  suggestZone,
} from './suggestLocation';

it.each([
  ['Kuching', 'jakim', 'SWK12'],
  ['Gunung Kinabalu', 'jakim', 'SBH06'],
  ['Singapore', 'singapore', null],
  ['Bandar Seri Begawan', 'singapore', null],
  ['Jakarta', 'kemenag', null],
  ['Makkah', 'ummAlQura', null],
  ['Tokyo', 'muslimWorldLeague', null],
])('suggests the method and zone of %s', (name, method, zone) => {
  const [city] = searchCities(name);

  expect(suggestLocationForCity(city)).toMatchObject({ name, method, zone });
});

it.each([
  ['JB Sentral', 1.463, 103.764, 'jakim', 'JHR02'],
  ['Woodlands', 1.436, 103.786, 'singapore', null],
  ['Tuas', 1.33, 103.64, 'singapore', null],
  ['Changi Airport', 1.364, 103.991, 'singapore', null],
  ['Nongsa, Batam', 1.19, 104.1, 'kemenag', null],
  ['Limbang', 4.75, 115.0, 'jakim', 'SWK03'],
  ['Bangar', 4.71, 115.07, 'singapore', null],
  ['Kuala Belait', 4.58, 114.2, 'singapore', null],
  ['Miri', 4.4, 113.99, 'jakim', 'SWK05'],
  ['Hat Yai', 7.0, 100.47, 'muslimWorldLeague', null],
  ['Su-ngai Kolok', 6.03, 101.96, 'muslimWorldLeague', null],
  ['Rantau Panjang', 6.02, 101.98, 'jakim', 'KTN01'],
  ['Sambas', 1.36, 109.3, 'kemenag', null],
  ['Putussibau', 0.86, 112.93, 'kemenag', null],
  ['Nunukan', 4.13, 117.65, 'kemenag', null],
])('selects the correct side of the border at %s', (_name, latitude, longitude, method, zone) => {
  expect(suggestLocationForCoordinates({ latitude, longitude })).toMatchObject({ method, zone });
});

it('keeps the given coordinates and takes the name of the nearest town', () => {
  const coordinates = { latitude: 6.13, longitude: 102.24 };

  expect(suggestLocationForCoordinates(coordinates)).toMatchObject({
    name: 'Kota Bharu',
    coordinates,
  });
});

it("suggests the country's method but no city name far from a bundled city", () => {
  expect(suggestLocationForCoordinates({ latitude: 39, longitude: -98 })).toMatchObject({
    name: '39.00°, -98.00°',
    city: null,
    method: 'northAmerica',
  });
});

it('suggests no JAKIM zone far offshore', () => {
  expect(suggestLocationForCoordinates({ latitude: 7.5, longitude: 112.5 })).toMatchObject({
    method: 'muslimWorldLeague',
    zone: null,
  });
});

it('suggests the nearest zone for a location outside Malaysia', () => {
  expect(suggestZone({ latitude: 1.29, longitude: 103.85 })).toBe('JHR02');
});
