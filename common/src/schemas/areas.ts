// Area codes on the wire.
import { z } from 'zod';
import type { ErrorCode } from '../errors';
import { parseGeohash, type Geohash } from '../geohash';
import { isPrecision, PRECISIONS } from '../ranges';

const INVALID_AREA: ErrorCode = 'invalid_area';

/** Any cell, also one wider than a Region. */
export const cellSchema = z
  .string()
  .toLowerCase()
  .refine((code): code is Geohash => parseGeohash(code) !== null, INVALID_AREA)
  .describe('A geohash of at most 6 characters');

/** A cell that is a room. */
export const geohashSchema = cellSchema
  .refine((code) => isPrecision(code.length), INVALID_AREA)
  .describe('A geohash of 3 to 6 characters');

export const precisionSchema = z.literal(PRECISIONS, INVALID_AREA);

/** Add fields with `safeExtend`, which keeps the check. */
export const areaSchema = z
  .strictObject({ geohash: geohashSchema, precision: precisionSchema })
  .refine((area) => area.geohash.length === area.precision, INVALID_AREA);
