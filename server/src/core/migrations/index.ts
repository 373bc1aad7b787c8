// Every migration, in order. A released one is never edited: add the next.
import type { Migration, RawBuilder } from 'kysely';
import { accounts } from './001-accounts';
import { messages } from './003-messages';
import { safety } from './004-safety';
import { images } from './005-images';
import { activity } from './006-activity';
import { favorites } from './007-favorites';
import { notifications } from './008-notifications';

const step = (statements: RawBuilder<unknown>): Migration => ({
  async up(db) {
    await statements.execute(db);
  },
});

export const migrations: Record<string, Migration> = {
  '001-accounts': step(accounts),
  '003-messages': step(messages),
  '004-safety': step(safety),
  '005-images': step(images),
  '006-activity': step(activity),
  '007-favorites': step(favorites),
  '008-notifications': step(notifications),
};
