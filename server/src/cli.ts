// The operator's commands. They need only DATABASE_URL, and work while the server runs.
import { connect, type Database } from './core/database/connect';
import { renewEpoch } from './core/database/installation';
import { createLog } from './core/logging';
import { StartupError } from './core/settings';
import { listModerators, setModerator } from './features/safety/moderators';

const USAGE = `Usage:
  moderator add <username>      Let a member review reports
  moderator remove <username>   Take that away
  moderator list                Name the moderators
  epoch renew                   After a restore: make every phone read its rooms afresh`;

/** Returns what to print. */
type Command = (db: Database) => Promise<string>;

function parseCommand([topic, verb, name, ...extra]: string[]): Command {
  if (topic === 'moderator' && verb === 'list' && !name) {
    return async (db) => (await listModerators(db)).join('\n') || 'There are no moderators.';
  }
  if (topic === 'moderator' && (verb === 'add' || verb === 'remove') && name && !extra.length) {
    return async (db) => {
      const found = await setModerator(db, name, verb === 'add');
      if (!found) throw new StartupError(`No member is called ${name}.`);
      return `${name} is ${verb === 'add' ? 'now' : 'no longer'} a moderator.`;
    };
  }
  if (topic === 'epoch' && verb === 'renew' && !name) {
    return async (db) => {
      await renewEpoch(db);
      return 'Every phone will read its rooms afresh.';
    };
  }
  throw new StartupError(USAGE);
}

try {
  const command = parseCommand(process.argv.slice(2));
  if (!process.env.DATABASE_URL) throw new StartupError('DATABASE_URL is not set');
  const { db } = connect(process.env.DATABASE_URL, createLog());
  console.log(await command(db).finally(() => db.destroy()));
} catch (failure) {
  console.error(failure instanceof StartupError ? failure.message : failure);
  process.exitCode = 1;
}
