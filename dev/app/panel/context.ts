// What every part of the dev panel works with.
import { requiredContext } from '@hereabouts/mobile/src/core/requiredContext';
import type { Adapters } from '@hereabouts/mobile/src/services/adapters';
import type { AxiosInstance } from 'axios';

export interface PanelTools {
  adapters: Adapters;
  /** Reaches the dev server's own routes. */
  dev: AxiosInstance;
  restartApp: () => void;
}

export const [PanelContext, usePanel] = requiredContext<PanelTools>('the dev panel');
