// What the app needs to know about the server it talks to.
import { z } from 'zod';

export const aboutSchema = z.object({ contactEmail: z.string(), pushAvailable: z.boolean() });
export type About = z.infer<typeof aboutSchema>;

/** The server's public pages. Each takes `?ui_locales=` for its language. */
export const PAGE_PATHS = {
  terms: '/terms',
  privacy: '/privacy',
  deleteAccount: '/delete-account',
} as const;
