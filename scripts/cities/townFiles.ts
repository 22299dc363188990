import { readFileSync } from 'node:fs';
import path from 'node:path';

import { CONTENT_DIRECTORY } from '../content/jsonFiles';
import type { SourceCity } from './sourceCity';

const ROW_PATTERN = /^([^,|]+),(-?\d+(?:\.\d+)?),(-?\d+(?:\.\d+)?),([A-Z]{2}|[A-Z]{3}\d{2})$/;

/** Reads `content/prayer/<fileName>`: a header, then rows of name, latitude, longitude, region. */
export function readTownFile(fileName: string): SourceCity[] {
  const text = readFileSync(path.join(CONTENT_DIRECTORY, 'prayer', fileName), 'utf8');
  const [, ...rows] = text.trim().split(/\r?\n/);
  return rows.map(row => {
    const [, name, latitude, longitude, region] = ROW_PATTERN.exec(row) ?? [];
    if (name === undefined || region === undefined) {
      throw new Error(`${fileName} has an invalid row: ${row}`);
    }
    return {
      name,
      region,
      latitude: Number(latitude),
      longitude: Number(longitude),
      population: 0,
      isDistrict: false,
    };
  });
}
