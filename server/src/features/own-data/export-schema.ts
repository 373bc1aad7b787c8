// The shape of an export. The app saves it without reading it, so it is no part of the shared contract.
import {
  blockListSchema,
  deviceTokenSchema,
  favoriteSchema,
  meSchema,
  messageSchema,
} from '@hereabouts/common';
import { z } from 'zod';

const onMessage = z.object({ messageId: z.uuid(), geohash: z.string(), createdAt: z.date() });
const decision = z.object({
  action: z.string(),
  messageId: z.uuid().nullable(),
  createdAt: z.date(),
});

export const exportSchema = z.object({
  exportedAt: z.date(),
  account: meSchema,
  messages: z.array(messageSchema),
  blocks: blockListSchema.shape.blocks,
  favorites: z.array(favoriteSchema),
  lastArea: z.string().nullable(),
  votes: z.array(onMessage.extend({ value: z.int() })),
  reports: z.array(onMessage.extend({ reason: z.string() })),
  decisionsAboutYou: z.array(decision),
  decisionsByYou: z.array(decision),
  sessions: z.array(z.object({ lastUsedAt: z.date() })),
  deviceTokens: z.array(deviceTokenSchema.extend({ updatedAt: z.date() })),
});
