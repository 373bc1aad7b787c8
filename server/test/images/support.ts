import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { expect } from 'vitest';
import type { Member } from '../support/members';
import { testCard, uploadForm } from '../support/pictures';
import type { TestServer } from '../support/server';

export const SMALL_PHOTO = await testCard(80, 60).jpeg().toBuffer();

export async function upload(member: Member): Promise<string> {
  const { status, body } = await member.post('/images', uploadForm(SMALL_PHOTO));
  expect(status).toBe(200);
  return body.imageUrl;
}

export async function storedFiles({ mediaFolder }: TestServer, imageUrl = '') {
  const entries = await readdir(mediaFolder, { recursive: true });
  return entries.filter((path) => path.includes(`${basename(imageUrl)}.`));
}
