// The account's theme and language, copied to the phone so that the app starts in them.
import type { Me } from '@hereabouts/common';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceLanguage, i18n } from '../../i18n';
import type { KeyValueStorage } from '../../services/adapters';
import { requiredContext } from '../requiredContext';
import { ThemeProvider } from '../theme';

export type Appearance = Pick<Me, 'theme' | 'language'>;

function createAppearanceStore(storage: KeyValueStorage, onLoaded: () => void) {
  const store = createStore<Appearance>()(
    persist((): Appearance => ({ theme: 'system', language: deviceLanguage() }), {
      name: 'appearance',
      version: 1,
      storage: createJSONStorage(() => storage),
      onRehydrateStorage: () => onLoaded,
    }),
  );
  store.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
  return store;
}

const [AppearanceContext, useAppearanceStore] =
  requiredContext<ReturnType<typeof createAppearanceStore>>('the appearance');

export function AppearanceProvider({
  storage,
  children,
}: {
  storage: KeyValueStorage;
  children: ReactNode;
}) {
  const [loaded, setLoaded] = useState(false);
  const [store] = useState(() => createAppearanceStore(storage, () => setLoaded(true)));
  const theme = useStore(store, (appearance) => appearance.theme);

  return (
    <AppearanceContext value={store}>
      {loaded && <ThemeProvider choice={theme}>{children}</ThemeProvider>}
    </AppearanceContext>
  );
}

/** Makes the app follow these values, before the next frame is drawn. */
export function useAdoptAppearance({ theme, language }: Appearance): void {
  const store = useAppearanceStore();
  useLayoutEffect(() => {
    store.setState({ theme, language });
  }, [store, theme, language]);
}
