// A member as others see them, and as they see themselves.
import { z } from 'zod';
import type { ErrorCode } from '../errors';
import { LANGUAGES } from '../languages';
import { LIMITS } from '../limits';
import { typedText } from '../text';
import { geohashSchema } from './areas';
import { imageUrlSchema } from './images';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const POST_LIFETIMES_DAYS = [30, 7, 1] as const;

// ASCII only, so that nobody can pass for a neighbour with look-alike letters.
const USERNAME = new RegExp(`^\\w{${LIMITS.usernameMinLength},${LIMITS.usernameMaxLength}}$`);

export const usernameSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(USERNAME, 'username_invalid' satisfies ErrorCode);
export const bioSchema = typedText(LIMITS.bioLength, 'bio_too_long');

export const authorSchema = z.object({
  id: z.uuid(),
  username: z.string(),
  photoUrl: z.string().nullable(),
});
export type Author = z.infer<typeof authorSchema>;

export const profileSchema = authorSchema.extend({ bio: z.string(), createdAt: z.iso.datetime() });
export type Profile = z.infer<typeof profileSchema>;

const preferences = {
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_CHOICES),
  notifyFavorites: z.boolean(),
  notifyCurrentArea: z.boolean(),
  postLifetimeDays: z
    .literal(POST_LIFETIMES_DAYS)
    .nullable()
    .describe('Own posts are deleted at this age; null keeps them'),
};

export const meSchema = profileSchema.extend({
  ...preferences,
  username: z.string().nullable().describe('Null until the profile is set up'),
  moderator: z.boolean(),
  suspended: z.boolean(),
});
export type Me = z.infer<typeof meSchema>;

export const meChangesSchema = z
  .strictObject({
    ...preferences,
    username: usernameSchema,
    bio: bioSchema,
    photoUrl: imageUrlSchema.nullable(),
    lastArea: geohashSchema.describe('The open area, when turning `notifyCurrentArea` on'),
  })
  .partial();
export type MeChanges = z.infer<typeof meChangesSchema>;

export const MAX_AUTHOR_LOOKUP = 100;
/** `GET /users?ids=a,b`: today's names and photos. Deleted accounts are left out. */
export const authorListSchema = z.object({ users: z.array(authorSchema) });
export type AuthorList = z.infer<typeof authorListSchema>;
