// Messages, and the two ways to read a room's log: by page and by change.
import { z } from 'zod';
import type { ErrorCode } from '../errors';
import { LIMITS } from '../limits';
import { hasVisibleText, typedText } from '../text';
import { areaSchema, geohashSchema, precisionSchema } from './areas';
import { imageUrlSchema } from './images';
import { authorSchema } from './users';

const statusSchema = z.enum(['visible', 'deleted', 'hidden']);
export type MessageStatus = z.infer<typeof statusSchema>;

const voteValueSchema = z.literal([1, -1, 0]);
export type VoteValue = z.infer<typeof voteValueSchema>;

const quoteSchema = z.object({
  id: z.uuid(),
  seq: z.int(),
  status: z.enum([...statusSchema.options, 'blocked']),
  author: authorSchema.nullable(),
  text: z.string().nullable().describe('The start of the original, while that is visible'),
  hasImage: z.boolean(),
});
export type Quote = z.infer<typeof quoteSchema>;

/** The content fields are null unless the status is `visible`. */
export const messageSchema = z.object({
  id: z.uuid(),
  clientId: z.string().nullable(),
  geohash: geohashSchema,
  precision: precisionSchema,
  seq: z.int().describe('The revision it was born at: its place in the room'),
  revision: z.int().describe('The revision of its last change'),
  authorId: z.uuid().nullable().describe('Null once the message or the account is deleted'),
  author: authorSchema.nullable(),
  text: z.string().nullable(),
  imageUrl: z.string().nullable(),
  imageWidth: z.int().nullable(),
  imageHeight: z.int().nullable(),
  imageThumbhash: z.string().nullable(),
  imageAlt: z.string().nullable(),
  replyTo: quoteSchema.nullable(),
  likeCount: z.int(),
  dislikeCount: z.int(),
  status: statusSchema,
  createdAt: z.iso.datetime(),
  myVote: voteValueSchema.optional().describe('Absent from broadcasts'),
});
export type Message = z.infer<typeof messageSchema>;

export const messageTextSchema = typedText(LIMITS.messageLength, 'message_too_long');
export const imageAltSchema = typedText(LIMITS.imageAltLength, 'image_alt_too_long');

export const newMessageSchema = areaSchema
  .safeExtend({
    clientId: z.string().regex(/^[\w.:-]{1,64}$/),
    text: messageTextSchema.optional(),
    imageUrl: imageUrlSchema.optional(),
    imageAlt: imageAltSchema.optional(),
    replyToId: z.uuid().optional(),
  })
  .refine(
    ({ text = '', imageUrl }) => imageUrl !== undefined || hasVisibleText(text),
    'message_empty' satisfies ErrorCode,
  );
export type NewMessage = z.infer<typeof newMessageSchema>;

export const voteSchema = z.strictObject({ messageId: z.uuid(), value: voteValueSchema });
export type Vote = z.infer<typeof voteSchema>;

const logReadSchema = z.object({
  messages: z.array(messageSchema),
  revision: z.int().describe('Ask for the changes since this next'),
  epoch: z.string().describe('Differs after the database is restored from a backup'),
});

export const historyPageSchema = logReadSchema.extend({
  nextCursor: z.int().nullable().describe('`before` for the next older page'),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;

export const changesSchema = z.union([logReadSchema, z.object({ reset: z.literal(true) })]);
export type Changes = z.infer<typeof changesSchema>;
