import { randomUUID } from 'expo-crypto';

import { openFileCopy, writeActFiles } from '../services/acts/actCopy';
import type { ActCopy, ActDocument, ActSummary } from '../services/acts/types';
import { queryClient } from '../services/api/queryClient';
import { getServices } from '../services/registry';
import { ACCOUNT_DIRECTORY, createAccountStore, waitForHydration } from './persistence';
import { createSessionCheck } from './sessionCheck';

export type ActListing = Pick<
  ActSummary,
  'id' | 'name' | 'year' | 'status' | 'unitName' | 'sectionCount' | 'contentVersion'
>;

export interface SavedAct extends ActListing {
  directory: string;
  sizeBytes: number;
  /** True if the last refresh found the act unpublished or deleted. */
  isWithdrawn?: boolean;
}

/** The index of saved acts. Their text is in files, because Android caps AsyncStorage at 6 MB. */
export const useSavedActStore = createAccountStore<{ savedActs: SavedAct[] }>({
  name: 'savedActs',
  version: 1,
  initialState: { savedActs: [] },
});

function getActDirectory(actId: string): string {
  return `${ACCOUNT_DIRECTORY}/acts/${actId}`;
}

export async function listSavedActs(): Promise<SavedAct[]> {
  await waitForHydration(useSavedActStore);
  return useSavedActStore.getState().savedActs;
}

async function findSavedAct(actId: string): Promise<SavedAct | undefined> {
  return (await listSavedActs()).find(({ id }) => id === actId);
}

async function setIndexEntry(actId: string, entry: SavedAct | undefined): Promise<void> {
  await useSavedActStore.setState(({ savedActs }) => {
    const others = savedActs.filter(({ id }) => id !== actId);
    return { savedActs: entry ? [entry, ...others] : others };
  });
}

/** Deletes the act's copies that the index does not name, such as one left by a killed save. */
async function deleteUnindexedCopies(actId: string): Promise<void> {
  const { files } = getServices();
  const indexedDirectory = (await findSavedAct(actId))?.directory;
  for (const name of await files.listDirectory(getActDirectory(actId))) {
    const directory = `${getActDirectory(actId)}/${name}`;
    if (directory !== indexedDirectory) await files.deletePath(directory);
  }
}

/** Writes a new directory and then the index, so that a failed save leaves the earlier copy. */
export async function saveAct(actDocument: ActDocument): Promise<void> {
  const { id, name, year, status, unitName, sectionCount, contentVersion } = actDocument.act;
  const directory = `${getActDirectory(id)}/${randomUUID()}`;
  const isSameSession = createSessionCheck();
  const earlierEntry = await findSavedAct(id);
  try {
    await writeActFiles(directory, actDocument);
    const sizeBytes = await getServices().files.getSize(directory);
    const entry = {
      id,
      name,
      year,
      status,
      unitName,
      sectionCount,
      contentVersion,
      directory,
      sizeBytes,
    };
    if (isSameSession()) await setIndexEntry(id, entry);
  } catch (error) {
    // A store keeps a change in memory even when writing it failed.
    if (isSameSession()) await Promise.allSettled([setIndexEntry(id, earlierEntry)]);
    throw error;
  } finally {
    await deleteUnindexedCopies(id);
  }
}

export async function removeSavedAct(actId: string): Promise<void> {
  await waitForHydration(useSavedActStore);
  await setIndexEntry(actId, undefined);
  await getServices().files.deletePath(getActDirectory(actId));
}

export async function setActWithdrawn(actId: string, isWithdrawn: boolean): Promise<void> {
  const entry = await findSavedAct(actId);
  if (entry && Boolean(entry.isWithdrawn) !== isWithdrawn)
    await setIndexEntry(actId, { ...entry, isWithdrawn });
}

/** Clears the copy's version, so that a refresh replaces it. Its other files stay readable. */
async function markAsDamaged(entry: SavedAct): Promise<void> {
  if ((await findSavedAct(entry.id))?.directory !== entry.directory) return;
  await setIndexEntry(entry.id, { ...entry, contentVersion: '' });
  void queryClient.invalidateQueries({ queryKey: ['acts'] });
}

/** Returns null if the act is not saved or its outline cannot be read. */
export async function openSavedAct(actId: string): Promise<ActCopy | null> {
  const entry = await findSavedAct(actId);
  if (!entry) return null;
  const copy = await openFileCopy(entry.directory, () => markAsDamaged(entry));
  if (!copy) await removeSavedAct(actId);
  return copy;
}
