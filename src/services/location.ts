export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type LocationFailure = 'denied' | 'blocked' | 'disabled' | 'timeout';

export type LocationResult =
  { status: 'success'; coordinates: Coordinates } | { status: LocationFailure };

export interface LocationService {
  /** Never shows a permission dialog. */
  hasPermission(): Promise<boolean>;
  /** Requests the coarse location permission if necessary, then reads one position. */
  requestCoordinates(): Promise<LocationResult>;
  openSystemSettings(): void;
}
