// Stops `npm test` at once, and not minutes in, when PostgreSQL or Chromium is missing.
import { createScratchDatabase } from '@hereabouts/server/tools/local-postgres';
import { findChromium } from './chromium';

try {
  findChromium();
  await (await createScratchDatabase()).drop();
} catch (missing) {
  console.error(missing.message);
  process.exit(1);
}
