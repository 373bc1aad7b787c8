// How often a member may upload, and how many files may be held in memory at once.
import { MINUTE, Refusal } from '@hereabouts/common';
import type { Core } from '../../core/core';

const AT_ONCE = 100;
const AT_ONCE_PER_MEMBER = 20;

export function createUploadAdmission(core: Core) {
  const limit = core.rateLimit({ name: 'uploads', uses: 60, windowMs: 5 * MINUTE });
  const underWay: string[] = [];

  return async function admit<Result>(userId: string, upload: () => Promise<Result>) {
    await limit(userId);
    if (underWay.filter((id) => id === userId).length >= AT_ONCE_PER_MEMBER) {
      throw new Refusal('rate_limited');
    }
    if (underWay.length >= AT_ONCE) throw new Refusal('unavailable');

    underWay.push(userId);
    return upload().finally(() => underWay.splice(underWay.indexOf(userId), 1));
  };
}
