// How pushes leave the server. An entry point hands a sender in.
import type { DeviceToken, PushData } from '@hereabouts/common';

export interface Push extends DeviceToken {
  title: string;
  body: string;
  data: PushData;
}

/** A `dead` token will never work again; a `failed` push is worth another try. */
export type PushOutcome = 'sent' | 'dead' | 'failed';

export interface PushSender {
  /** Answers for each push, in order. */
  send(pushes: Push[]): Promise<PushOutcome[]>;
}
