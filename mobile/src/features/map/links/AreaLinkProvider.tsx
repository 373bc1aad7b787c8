// Holds the area of an opened link until there is a signed-in member to show its chat to.
import { parseAreaLink, type Area } from '@hereabouts/common';
import { useEffect, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { requiredContext } from '../../../core/requiredContext';
import type { Links } from '../../../services/links';
import { useGoToArea } from '../../area';

const [LinkedArea, useLinkedArea] = requiredContext<StoreApi<{ area: Area | null }>>('links');

export function AreaLinkProvider({ links, children }: { links: Links; children: ReactNode }) {
  const [linked] = useState(() => createStore<{ area: Area | null }>(() => ({ area: null })));

  useEffect(
    () =>
      links.onOpen((url) => {
        // Sign-in returns by a link too, which must not displace the one that is waiting.
        const area = parseAreaLink(url);
        if (area) linked.setState({ area });
      }),
    [links, linked],
  );

  return <LinkedArea value={linked}>{children}</LinkedArea>;
}

/** Belongs to the component that renders the member's navigator. */
export function useFollowAreaLinks(): void {
  const linked = useLinkedArea();
  const { area } = useStore(linked);
  const goToArea = useGoToArea();

  useEffect(() => {
    if (!area) return;
    linked.setState({ area: null });
    goToArea(area);
  }, [area, linked, goToArea]);
}
