import { resolve } from 'node:path';
import { Command } from 'commander';
import { withDatabase } from '../../db/client.js';
import { Storage } from '../../lib/storage.js';
import { loadStarterLibrary } from '../../modules/starter-library/service.js';

export const command = new Command('load-starter-library')
  .description('Store the starter guides and forms as drafts that await review by an advocate')
  .action(async () => {
    const storageDirectory = process.env.STORAGE_DIRECTORY?.trim();
    if (!storageDirectory) {
      throw new Error("STORAGE_DIRECTORY is not set. Set it to the server's storage directory.");
    }
    const storage = new Storage(resolve(storageDirectory));
    const { newGuideCount, newFormFileCount } = await withDatabase((db) =>
      loadStarterLibrary({ db, storage }),
    );
    console.log(`Added ${newGuideCount} guides and ${newFormFileCount} form files as drafts.`);
    console.log('Have an advocate review them, then publish them in the Editor area.');
  });
