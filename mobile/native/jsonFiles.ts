// Offers a file through the system's share sheet, where it can be saved or sent.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { JsonFiles } from '../src/services/adapters';

export function createJsonFiles(): JsonFiles {
  const folder = new Directory(Paths.cache, 'shared');

  function eraseCopies() {
    if (folder.exists) folder.delete();
  }
  // The receiving app may read a file after the sheet has closed, so it goes at the next launch.
  eraseCopies();

  return {
    eraseCopies,
    async share(name, json) {
      const file = new File(folder, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(json);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
  };
}
