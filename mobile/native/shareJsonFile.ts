// Offers a file through the system's share sheet, where it can be saved or sent.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Adapters } from '../src/services/adapters';

export function createJsonSharing(): Adapters['shareJsonFile'] {
  // The receiving app may read a file after the sheet has closed, so it goes at the next launch.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();

  return async (name, json) => {
    const file = new File(folder, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  };
}
