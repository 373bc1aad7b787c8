// Uploading and fetching images. A session is enough, since a photo can precede the profile.
import multipart from '@fastify/multipart';
import { DAY, IMAGE_SIZES, Refusal, SECOND, uploadedImageSchema } from '@hereabouts/common';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import { createUploadAdmission } from './admission';
import { readUpload } from './form';
import { saveImage } from './saving';
import { fileName, FORMATS, type ImageStore } from './store';
import { maySeeImage } from './visibility';

export async function imageRoutes(http: Http, core: Core, store: ImageStore): Promise<void> {
  // In a scope of its own, so that no other route takes a multipart body.
  await http.register(async (scope: Http) => {
    await scope.register(multipart);
    uploadRoute(scope, core, store);
  });

  http.get(
    '/images/:name',
    {
      config: { access: 'session' },
      schema: {
        summary: 'An image: in full as JPEG, or its preview or avatar as WebP',
        params: z.strictObject({ name: z.string().regex(/^[\w-]+$/, 'not_found') }),
        querystring: z.strictObject({ size: z.enum(IMAGE_SIZES).default('full') }),
      },
    },
    async ({ caller, params, query: { size } }, reply) => {
      const url = `/images/${params.name}`;
      const bytes =
        (await maySeeImage(core, caller, url)) && (await store.get(fileName(url, size)));
      if (!bytes) throw new Refusal('not_found');
      return reply
        .type(`image/${FORMATS[size]}`)
        .header('cache-control', `private, max-age=${DAY / SECOND}, immutable`)
        .header('vary', 'Origin, Authorization')
        .send(bytes);
    },
  );
}

function uploadRoute(http: Http, core: Core, store: ImageStore): void {
  const admit = createUploadAdmission(core);

  http.post(
    '/images',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Upload a JPEG, PNG or HEIC for a message or a profile',
        description:
          'A multipart form with `file` and, optionally, `covers`: a JSON list of boxes to black ' +
          'out, each `{left, top, width, height}` in fractions of the upright picture.',
        response: { 200: uploadedImageSchema },
      },
    },
    (request) => {
      const { userId, suspended } = request.caller;
      if (suspended) throw new Refusal('suspended');
      return admit(userId, async () =>
        saveImage(core, store, userId, await readUpload(request, core.clock)),
      );
    },
  );
}
