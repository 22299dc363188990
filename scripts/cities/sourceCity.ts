import type { Coordinates } from '../../src/services/location';

export interface SourceCity extends Coordinates {
  name: string;
  /** A JAKIM zone code in Malaysia, a country code elsewhere. */
  region: string;
  /** 0 if unknown. */
  population: number;
  isDistrict: boolean;
}

export function isMalaysian({ region }: SourceCity): boolean {
  return /^[A-Z]{3}\d{2}$/.test(region);
}
