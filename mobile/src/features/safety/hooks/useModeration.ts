// A moderator's work: the reported messages, the decisions on them, and suspensions.
import type { Decision, Message } from '@hereabouts/common';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { confirm, showFailure, showToast } from '../../../components/ui';
import { useSession } from '../../../core/session';
import {
  fetchReviewQueue,
  fetchSuspensions,
  liftSuspension,
  sendDecision,
} from '../../../services/safety';

export type Verdict = Decision['action'];

const MODERATION = 'moderation';

export function useReviewQueue() {
  const { api } = useSession();
  return useQuery({
    queryKey: [MODERATION, 'reports'],
    queryFn: () => fetchReviewQueue(api),
    staleTime: 0,
  });
}

export function useSuspensions() {
  const { api } = useSession();
  return useQuery({
    queryKey: [MODERATION, 'suspensions'],
    queryFn: () => fetchSuspensions(api),
    staleTime: 0,
  });
}

export function useDecide({ id, author }: Message) {
  const { t } = useTranslation();
  const { api, queries } = useSession();
  const username = author?.username;

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (action: Verdict) => sendDecision(api, id, { action }),
    onSuccess: (_, action) => showToast({ text: t(`safety.review.${action}.done`, { username }) }),
    onError: showFailure,
    // Also after a refusal: another moderator may have decided first.
    onSettled: () => queries.invalidateQueries({ queryKey: [MODERATION] }),
  });

  async function decide(action: Verdict) {
    const confirmed =
      action === 'restore' ||
      (await confirm({
        title: t(`safety.review.${action}.question`, { username }),
        body: t(`safety.review.${action}.effect`),
        confirmLabel: t(`safety.review.${action}.action`),
        danger: true,
      }));
    if (confirmed) mutate(action);
  }

  return {
    decide: (action: Verdict) => void decide(action),
    pending: isPending ? variables : null,
  };
}

export function useLiftSuspension(id: string) {
  const { t } = useTranslation();
  const { api, queries } = useSession();

  const { mutate, isPending } = useMutation({
    mutationFn: () => liftSuspension(api, id),
    onSuccess: () => showToast({ text: t('safety.suspensions.lifted') }),
    onError: showFailure,
    onSettled: () => queries.invalidateQueries({ queryKey: [MODERATION] }),
  });

  async function lift() {
    const confirmed = await confirm({
      title: t('safety.suspensions.question'),
      body: t('safety.suspensions.effect'),
      confirmLabel: t('safety.suspensions.lift'),
    });
    if (confirmed) mutate();
  }

  return { lift: () => void lift(), busy: isPending };
}
