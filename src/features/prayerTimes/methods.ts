import { CalculationMethod, CalculationParameters, Rounding } from 'adhan';

import type { Coordinates } from '../../services/location';
import type { MethodChoice, MethodId } from './types';
import { findZone, type JakimZone } from './zones';

export interface MethodInput {
  coordinates: Coordinates;
  parameters: CalculationParameters;
}

function createJakimParameters(zone: JakimZone): CalculationParameters {
  const parameters = new CalculationParameters('Other', 18, zone.ishaAngle ?? 18);
  parameters.rounding = Rounding.Up;
  // adhan adds `adjustments` to `methodAdjustments`.
  parameters.methodAdjustments.dhuhr = 1;
  parameters.adjustments = { ...parameters.adjustments, ...zone.offsetMinutes };
  return parameters;
}

function createKemenagParameters(): CalculationParameters {
  const parameters = new CalculationParameters('Other', 20, 18);
  parameters.rounding = Rounding.Up;
  parameters.methodAdjustments = { fajr: 2, sunrise: -4, dhuhr: 3, asr: 2, maghrib: 3, isha: 2 };
  return parameters;
}

const PARAMETER_FACTORIES: Record<Exclude<MethodId, 'jakim'>, () => CalculationParameters> = {
  singapore: CalculationMethod.Singapore,
  kemenag: createKemenagParameters,
  muslimWorldLeague: CalculationMethod.MuslimWorldLeague,
  ummAlQura: CalculationMethod.UmmAlQura,
  egyptian: CalculationMethod.Egyptian,
  karachi: CalculationMethod.Karachi,
  dubai: CalculationMethod.Dubai,
  kuwait: CalculationMethod.Kuwait,
  qatar: CalculationMethod.Qatar,
  turkey: CalculationMethod.Turkey,
  tehran: CalculationMethod.Tehran,
  northAmerica: CalculationMethod.NorthAmerica,
  moonsightingCommittee: CalculationMethod.MoonsightingCommittee,
};

/** JAKIM has one timetable per zone, so the zone's fitted point replaces `coordinates`. */
export function createMethodInput(coordinates: Coordinates, choice: MethodChoice): MethodInput {
  if (choice.method !== 'jakim') {
    return { coordinates, parameters: PARAMETER_FACTORIES[choice.method]() };
  }
  const zone = findZone(choice.zone);
  if (zone === null) {
    throw new RangeError(`zone must be a JAKIM zone code, received ${choice.zone}`);
  }
  return { coordinates: zone, parameters: createJakimParameters(zone) };
}
