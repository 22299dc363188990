import type { Coordinates } from '../services/location';
import type { Language } from './types';

/** The contents of `generated/cities.json`. Delimited strings keep the bundle small. */
export interface CityData {
  /** `name|region|latitude|longitude|kind|alias|alias…`, in descending search priority. */
  cityRows: string[];
  /** `region|countryCode|English name|Malay name`. A region is a JAKIM zone or a country. */
  regionRows: string[];
}

export const FIELD_SEPARATOR = '|';

/** The value of the `kind` field in the row of a district. The field is empty for a town. */
export const DISTRICT_KIND = 'd';

export interface City {
  /** Unique within one build of the city data; do not store it. */
  id: number;
  name: string;
  /** Other names that the search accepts. */
  aliases: string[];
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** The state in Malaysia, the country elsewhere. */
  regionName: Record<Language, string>;
  /** The JAKIM zone code, or null outside Malaysia. */
  zone: string | null;
  coordinates: Coordinates;
  /** A JAKIM district has the coordinates of its zone's fitted point, not of its own centre. */
  isDistrict: boolean;
}
