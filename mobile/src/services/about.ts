// What the server says about itself.
import type { About } from '@hereabouts/common';
import type { Api } from './api';

export function aboutQuery(api: Api) {
  return { queryKey: ['about'], queryFn: async () => (await api.get<About>('/about')).data };
}
