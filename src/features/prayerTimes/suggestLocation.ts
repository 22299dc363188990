import type { City } from '../../data/cityTypes';
import type { Coordinates } from '../../services/location';
import { listCities } from './cities';
import { calculateDistanceKm } from './distance';
import type { MethodChoice, MethodId } from './types';

// The distances up to which the nearest city determines each part of a suggestion.
const MAX_NAME_DISTANCE_KM = 50;
const MAX_ZONE_DISTANCE_KM = 150;
const MAX_COUNTRY_DISTANCE_KM = 800;

const DEFAULT_METHOD: MethodId = 'muslimWorldLeague';

const METHODS_BY_COUNTRY: Record<string, MethodId> = {
  AE: 'dubai',
  AF: 'karachi',
  BD: 'karachi',
  BH: 'ummAlQura',
  BN: 'singapore',
  CA: 'northAmerica',
  EG: 'egyptian',
  GB: 'moonsightingCommittee',
  ID: 'kemenag',
  IN: 'karachi',
  IR: 'tehran',
  KW: 'kuwait',
  LY: 'egyptian',
  MY: 'jakim',
  PK: 'karachi',
  QA: 'qatar',
  SA: 'ummAlQura',
  SD: 'egyptian',
  SG: 'singapore',
  TR: 'turkey',
  US: 'northAmerica',
  YE: 'ummAlQura',
};

export interface LocationSuggestion extends MethodChoice {
  /** The name of the city, or the formatted coordinates if no city is near. */
  name: string;
  coordinates: Coordinates;
  /** The city that supplied `name`. */
  city: City | null;
}

interface NearestTown {
  town: City;
  distanceKm: number;
}

/** Skips districts, whose coordinates can lie outside their zone. */
function findNearestTown(cities: readonly City[], coordinates: Coordinates): NearestTown {
  return cities
    .filter(city => !city.isDistrict)
    .map(town => ({ town, distanceKm: calculateDistanceKm(coordinates, town.coordinates) }))
    .reduce((nearest, candidate) =>
      candidate.distanceKm < nearest.distanceKm ? candidate : nearest,
    );
}

function suggestMethod(city: City): MethodChoice {
  return { method: METHODS_BY_COUNTRY[city.countryCode] ?? DEFAULT_METHOD, zone: city.zone };
}

function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(2)}°, ${longitude.toFixed(2)}°`;
}

export function suggestLocationForCity(city: City): LocationSuggestion {
  return { name: city.name, coordinates: city.coordinates, city, ...suggestMethod(city) };
}

/** Suggests a name, a method and a zone for device or typed `coordinates`. */
export function suggestLocationForCoordinates(coordinates: Coordinates): LocationSuggestion {
  const { town, distanceKm } = findNearestTown(listCities(), coordinates);
  const city = distanceKm <= MAX_NAME_DISTANCE_KM ? town : null;
  const maxMethodDistanceKm = town.zone === null ? MAX_COUNTRY_DISTANCE_KM : MAX_ZONE_DISTANCE_KM;
  const methodChoice: MethodChoice =
    distanceKm <= maxMethodDistanceKm
      ? suggestMethod(town)
      : { method: DEFAULT_METHOD, zone: null };
  return { name: city?.name ?? formatCoordinates(coordinates), coordinates, city, ...methodChoice };
}

/** Returns the zone of the nearest Malaysian town at any distance, for a change to `jakim`. */
export function suggestZone(coordinates: Coordinates): string {
  const malaysianCities = listCities().filter(city => city.zone !== null);
  const { town } = findNearestTown(malaysianCities, coordinates);
  if (town.zone === null) {
    throw new Error(`Town ${town.name} has no zone`);
  }
  return town.zone;
}
