// What the app needs to know about the server it talks to.
import { z } from 'zod';

export const aboutSchema = z.object({ contactEmail: z.string(), pushAvailable: z.boolean() });
export type About = z.infer<typeof aboutSchema>;
