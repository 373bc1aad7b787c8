// Blocks, reports and their review.
import { z } from 'zod';
import { messageSchema } from './messages';
import { authorSchema } from './users';

export const blockListSchema = z.object({
  blocks: z.array(
    z.object({ blockedId: z.uuid(), user: authorSchema, createdAt: z.iso.datetime() }),
  ),
});
export type BlockList = z.infer<typeof blockListSchema>;

export const REPORT_REASONS = ['spam', 'abuse', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
export const newReportSchema = z.strictObject({ reason: z.enum(REPORT_REASONS) });

/** `GET /moderation/reports`. Here alone a hidden message carries its content. */
export const reviewQueueSchema = z.object({
  cases: z.array(
    z.object({
      message: messageSchema,
      reasons: z.record(z.enum(REPORT_REASONS), z.int()),
      firstReportedAt: z.iso.datetime(),
    }),
  ),
});
export type ReviewQueue = z.infer<typeof reviewQueueSchema>;

/** `POST /moderation/messages/:id/decisions`. Suspending the author removes the message too. */
export const decisionSchema = z.strictObject({ action: z.enum(['restore', 'remove', 'suspend']) });
export type Decision = z.infer<typeof decisionSchema>;

/** `GET /moderation/suspensions`; `DELETE /moderation/suspensions/:id` lifts one. */
export const suspensionListSchema = z.object({
  suspensions: z.array(
    z.object({ id: z.uuid(), user: authorSchema.nullable(), createdAt: z.iso.datetime() }),
  ),
});
export type SuspensionList = z.infer<typeof suspensionListSchema>;
