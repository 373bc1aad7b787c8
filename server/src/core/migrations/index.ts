// Every migration, in order. A released one is never edited: add the next.
import type { Migration, RawBuilder } from 'kysely';
import { accounts } from './001-accounts';
import { messages } from './002-messages';
import { safety } from './003-safety';
import { images } from './004-images';
import { activity } from './005-activity';
import { favorites } from './006-favorites';
import { notifications } from './007-notifications';

const step = (statements: RawBuilder<unknown>): Migration => ({
  async up(db) {
    await statements.execute(db);
  },
});

export const migrations: Record<string, Migration> = {
  '001-accounts': step(accounts),
  '002-messages': step(messages),
  '003-safety': step(safety),
  '004-images': step(images),
  '005-activity': step(activity),
  '006-favorites': step(favorites),
  '007-notifications': step(notifications),
};
