// Blocks, reports and their review.
import type {
  BlockList,
  Decision,
  ReportReason,
  ReviewQueue,
  SuspensionList,
} from '@hereabouts/common';
import type { Api } from './api';

export async function fetchBlocks(api: Api) {
  return (await api.get<BlockList>('/blocks')).data.blocks;
}

export async function addBlock(api: Api, userId: string): Promise<void> {
  await api.put(`/blocks/${userId}`);
}

export async function removeBlock(api: Api, userId: string): Promise<void> {
  await api.delete(`/blocks/${userId}`);
}

export async function sendReport(api: Api, messageId: string, reason: ReportReason): Promise<void> {
  await api.post(`/messages/${messageId}/reports`, { reason });
}

export async function fetchReviewQueue(api: Api) {
  return (await api.get<ReviewQueue>('/moderation/reports')).data.cases;
}

export async function sendDecision(api: Api, messageId: string, decision: Decision): Promise<void> {
  await api.post(`/moderation/messages/${messageId}/decisions`, decision);
}

export async function fetchSuspensions(api: Api) {
  return (await api.get<SuspensionList>('/moderation/suspensions')).data.suspensions;
}

export async function liftSuspension(api: Api, id: string): Promise<void> {
  await api.delete(`/moderation/suspensions/${id}`);
}
