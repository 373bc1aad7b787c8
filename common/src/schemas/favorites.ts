// Areas that a member follows.
import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Area } from '../ranges';
import { hasVisibleText, typedText } from '../text';
import { areaSchema, geohashSchema, precisionSchema } from './areas';

export const favoriteLabelSchema = typedText(
  LIMITS.favoriteLabelLength,
  'label_too_long',
).overwrite((label) => (hasVisibleText(label) ? label.replace(/\s+/g, ' ') : ''));

const lastReadSeq = z.int().min(0).describe('The `seq` of the newest message shown');

export const favoriteSchema = z.object({
  id: z.uuid(),
  geohash: geohashSchema,
  precision: precisionSchema,
  label: z.string().describe('Empty until the member names it'),
  notify: z.boolean(),
  unreadCount: z.int().describe(`Stops at ${LIMITS.unreadCount}`),
  lastReadSeq,
  lastReadAt: z.iso.datetime().describe('When the newest message shown was posted'),
  createdAt: z.iso.datetime(),
});
export type Favorite = z.infer<typeof favoriteSchema>;

export const favoriteListSchema = z.object({ favorites: z.array(favoriteSchema) });
export type FavoriteList = z.infer<typeof favoriteListSchema>;

export const favoriteChangesSchema = z
  .strictObject({ label: favoriteLabelSchema, notify: z.boolean(), lastReadSeq })
  .partial();
export type FavoriteChanges = z.infer<typeof favoriteChangesSchema>;

export const newFavoriteSchema = areaSchema.safeExtend(favoriteChangesSchema.shape);
export type NewFavorite = z.infer<typeof newFavoriteSchema>;

/** The list's order. Neither a new name nor an undone removal moves a row. */
export function nearestRangeFirst(a: Area, b: Area): number {
  return b.precision - a.precision || (a.geohash < b.geohash ? -1 : 1);
}
