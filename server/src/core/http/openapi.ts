// Describes the API from the schemas that its routes check and answer with.
import swagger from '@fastify/swagger';
import { ERROR_CODES } from '@hereabouts/common';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Core } from '../core';
import type { Access } from './access';
import type { Http } from './http';

const failureSchema = z
  .object({ error: z.object({ code: z.enum(ERROR_CODES), message: z.string() }) })
  .meta({ id: 'Failure' });

const AUDIENCES: Record<Access, string> = {
  public: 'Needs no session.',
  session: 'For any session, also of an account that has no profile yet or is suspended.',
  member: 'For members with a profile who are not suspended.',
  moderator: 'For moderators.',
};

/** Call it first: only the routes added afterwards are described. */
export async function describeApi(http: Http, { settings }: Core): Promise<void> {
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hereabouts', version: '1' },
      servers: [{ url: settings.PUBLIC_URL }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(described) {
      const access = described.route.config?.access ?? 'member';
      const schema = {
        ...described.schema,
        description: [AUDIENCES[access], described.schema.description].join(' ').trim(),
        security: access === 'public' ? [] : [{ session: [] }],
        response: { ...(described.route.schema?.response as object), default: failureSchema },
      };
      return jsonSchemaTransform({ ...described, schema });
    },
    transformObject: jsonSchemaTransformObject,
  });

  http.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
    http.swagger(),
  );
}
