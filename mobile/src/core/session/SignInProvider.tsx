// Restores the last session at start, and shares the sign-in state.
import { useEffect, useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Adapters } from '../../services/adapters';
import { requiredContext } from '../requiredContext';
import { createSignInStore, type SignInState } from './signInStore';

const [SignInContext, useSignInStore] = requiredContext<StoreApi<SignInState>>('the sign-in state');

export function SignInProvider({
  adapters,
  children,
}: {
  adapters: Adapters;
  children: ReactNode;
}) {
  const [store] = useState(() => createSignInStore(adapters));
  useEffect(() => void store.getState().restore(), [store]);
  return <SignInContext value={store}>{children}</SignInContext>;
}

export function useSignInState(): SignInState {
  return useStore(useSignInStore());
}
