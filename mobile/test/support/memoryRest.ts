// Answers axios from a table such as {'GET /users/:id': ({ path, query, body }) => reply}.
import { Refusal } from '@hereabouts/common';
import axios, { AxiosError } from 'axios';

/** A route may be a value or a function, and refuses by throwing a Refusal. Others are outages. */
export function memoryRest(routes: Record<string, unknown>) {
  const requests: { route: string; url: string; body: unknown; authorization: string }[] = [];

  axios.defaults.adapter = async (config) => {
    const url = axios.getUri(config);
    const { pathname, searchParams } = new URL(url);
    const route = `${config.method.toUpperCase()} ${pathname}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({ route, url, body, authorization: config.headers.Authorization });

    try {
      for (const [template, answer] of Object.entries(routes)) {
        const match = route.match(`^${template.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
        if (!match) continue;
        const request = { path: match.groups, query: Object.fromEntries(searchParams), body };
        return {
          status: 200,
          config,
          data: typeof answer === 'function' ? await answer(request) : answer,
        };
      }
      throw new Refusal('unavailable');
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw new AxiosError(error.message, error.code, config, null, {
        status: error.status,
        data: { error: error.toWire() },
      });
    }
  };
  return { routes, requests };
}
