// What the app shows and needs to know about this server.
import { aboutSchema, type About } from '@hereabouts/common';
import type { Http } from '../../core/http/http';

export function aboutRoute(http: Http, about: About): void {
  http.get(
    '/about',
    {
      config: { access: 'session' },
      schema: {
        summary: 'The operator’s contact, and whether this server sends pushes',
        response: { 200: aboutSchema },
      },
    },
    () => about,
  );
}
