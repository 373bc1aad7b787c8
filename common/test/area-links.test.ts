import { expect, test } from 'vitest';
import { parseAreaLink } from '../src';

test.each([
  'hereabouts://area/u33d',
  'https://chat.example.org/area/U33D/',
  'https://example.org/chat/area/u33d?utm_source=friend',
  'Join the chat in City u33d: https://chat.example.org/area/u33d\n',
])('%s leads to the area', (link) => {
  expect(parseAreaLink(link)).toEqual({ geohash: 'u33d', precision: 4 });
});

test.each([
  'hereabouts://auth?code=u33d',
  'hereabouts://area/u33d9kq',
  'hereabouts://area/u3',
  'hereabouts://area/u33a',
  'hereabouts://area/u33d/more',
])('%s leads nowhere', (link) => {
  expect(parseAreaLink(link)).toBeNull();
});
