// A choice of theme or language holds at once, also offline, and reaches the account when it can.
import type { Me } from '@hereabouts/common';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { changeAccount } from '../../services/account';
import { useConnection } from '../network';
import { meQuery, savedStore, useMe, useSession } from '../session';
import { useAdoptAppearance, type Appearance } from './AppearanceProvider';

const unsentStore = savedStore<Partial<Appearance>>({ name: 'unsent-appearance', version: 1 }, {});

export function useAppearanceChoice(): [Appearance, (choice: Partial<Appearance>) => void] {
  const store = unsentStore(useSession());
  const { theme, language } = useMe();
  return [{ theme, language, ...useStore(store) }, store.setState];
}

/** Dresses the app as the account says, and sends the account what was chosen here. */
export function useFollowAccountAppearance(me: Me): void {
  const session = useSession();
  const { api, queries } = session;
  const store = unsentStore(session);
  const unsent = useStore(store);
  const online = useConnection() === 'online';
  const chosen = { ...me, ...unsent };
  const agreed = chosen.theme === me.theme && chosen.language === me.language;
  useAdoptAppearance(chosen);

  const { mutate: send, isPending: sending } = useMutation({
    scope: { id: 'preferences' },
    mutationFn: (choice: Partial<Appearance>) => changeAccount(api, choice),
    onSuccess: async (_, choice) => {
      await queries.cancelQueries(meQuery(api));
      queries.setQueryData(meQuery(api).queryKey, (known) => known && { ...known, ...choice });
    },
  });

  useEffect(() => {
    if (online && !agreed) send(unsent);
  }, [online, agreed, send, unsent]);

  // Once the account has the choice, it rules again, so another device can change it.
  useEffect(() => {
    if (agreed && !sending && Object.keys(unsent).length > 0) store.setState({}, true);
  }, [agreed, sending, store, unsent]);
}
