// Reads an upload's multipart form into memory. Nothing uncovered ever touches the disk.
import type { MultipartFile } from '@fastify/multipart';
import { coversSchema, LIMITS, MINUTE, parseOrRefuse, Refusal } from '@hereabouts/common';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Clock } from '../../core/clock';
import type { Upload } from './saving';

const TIME_TO_ARRIVE = 5 * MINUTE;
const BESIDE_THE_FILE = 16_384;
const limits = { parts: 2, files: 1, fileSize: LIMITS.imageBytes, fieldSize: BESIDE_THE_FILE };

const formSchema = z.strictObject({ file: z.instanceof(Buffer), covers: coversSchema.default([]) });

export async function readUpload(request: FastifyRequest, clock: Clock): Promise<Upload> {
  if (Number(request.headers['content-length']) > LIMITS.imageBytes + BESIDE_THE_FILE) {
    throw new Refusal('image_too_large');
  }

  const stopWaiting = clock.after(TIME_TO_ARRIVE, () => request.raw.destroy());
  const form = await readParts(request)
    .catch((failure: unknown) => {
      // Many clients read no reply until they have sent everything.
      request.raw.unpipe().resume();
      if (failure instanceof Refusal) throw failure;
      throw new Refusal('invalid_request', 'Send a multipart form: `file`, and `covers` as JSON.');
    })
    .finally(stopWaiting);
  return parseOrRefuse(formSchema, form);
}

async function readParts(request: FastifyRequest) {
  const form: Record<string, unknown> = {};
  for await (const part of request.parts({ limits })) {
    const value = part.type === 'file' ? await readFile(part) : part.value;
    form[part.fieldname] = typeof value === 'string' ? JSON.parse(value) : value;
  }
  return form;
}

// The library's own toBuffer would wait for the end of a file that is already too long.
async function readFile({ file }: MultipartFile): Promise<Buffer> {
  const chunks: Buffer[] = [];
  file.on('limit', () => file.destroy(new Refusal('image_too_large')));
  for await (const chunk of file) chunks.push(chunk as Buffer);
  return Buffer.concat(chunks);
}
