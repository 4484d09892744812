import AsyncStorage from '@react-native-async-storage/async-storage';
import { addAct } from '../../dev/standIn/actFactories';
import { addAccount } from '../../dev/standIn/factories';
import { readSection } from '../../src/services/acts/actCopy';
import { refreshSavedActs } from '../../src/services/acts/actDownloads';
import {
  listSavedActs,
  openSavedAct,
  saveAct,
  useSavedActStore,
} from '../../src/stores/savedActStore';
import { endSession, startSession } from '../../src/stores/sessionStore';
import { services, standIn } from '../support/renderApp';

const DISK_FULL = new Error('No space left on device');

/** Saves an act, then changes its first section on the server. */
async function arrangeNewEdition() {
  const storedAct = addAct(standIn.state, { sections: [{ text: 'Earlier text' }] });
  await saveAct(storedAct);
  storedAct.items[0].text = 'New text';
  storedAct.act.contentVersion = 'new';
  return storedAct;
}

async function readSavedText(actId: string, sectionIndex = 0) {
  const copy = await openSavedAct(actId);
  return copy && (await readSection(copy, sectionIndex))?.text;
}

beforeEach(() => startSession(addAccount(standIn.state)));

test('twenty large acts take under 20 KB of AsyncStorage', async () => {
  const sections = Array.from({ length: 575 }, () => ({ text: 'word '.repeat(200) }));

  for (let index = 0; index < 20; index += 1) await saveAct(addAct(standIn.state, { sections }));

  expect(await listSavedActs()).toHaveLength(20);
  expect((await AsyncStorage.getItem('pairvi/account/savedActs'))?.length).toBeLessThan(20_000);
});

test('the last of 575 sections opens after two file reads', async () => {
  const storedAct = addAct(standIn.state, {
    sections: Array.from({ length: 575 }, (_, index) => ({ text: `Text ${index}` })),
  });
  await saveAct(storedAct);
  const readText = jest.spyOn(services.files, 'readText');

  expect(await readSavedText(storedAct.act.id, 574)).toBe('Text 574');
  expect(readText).toHaveBeenCalledTimes(2);
});

test('a refresh replaces a changed act and leaves one copy', async () => {
  const { act } = await arrangeNewEdition();

  await refreshSavedActs();

  expect(await readSavedText(act.id)).toBe('New text');
  expect(await services.files.listDirectory(`account/acts/${act.id}`)).toHaveLength(1);
});

test('a refresh clears isWithdrawn once the act is published again', async () => {
  const storedAct = addAct(standIn.state, { published: false });
  await saveAct(storedAct);
  await refreshSavedActs();
  storedAct.published = true;

  await refreshSavedActs();

  expect(await listSavedActs()).toMatchObject([{ isWithdrawn: false }]);
});

test('a refresh downloads nothing for an unchanged act', async () => {
  await saveAct(addAct(standIn.state));

  expect(await refreshSavedActs()).toBe(0);
});

test('a full disk during the file writes leaves the earlier copy', async () => {
  const storedAct = await arrangeNewEdition();
  jest.spyOn(services.files, 'writeText').mockRejectedValue(DISK_FULL);

  await expect(saveAct(storedAct)).rejects.toThrow(DISK_FULL);

  expect(await readSavedText(storedAct.act.id)).toBe('Earlier text');
});

test('a full disk during the index write leaves the earlier copy', async () => {
  const storedAct = await arrangeNewEdition();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(DISK_FULL);

  await expect(saveAct(storedAct)).rejects.toThrow(DISK_FULL);

  expect(await readSavedText(storedAct.act.id)).toBe('Earlier text');
});

test('a save that never finishes leaves the earlier copy for the next launch', async () => {
  const storedAct = await arrangeNewEdition();
  await new Promise<void>((onFilesWritten) => {
    jest
      .spyOn(services.files, 'getSize')
      .mockImplementation(() => new Promise(() => onFilesWritten()));
    void saveAct(storedAct);
  });

  await useSavedActStore.persist.rehydrate();

  expect(await readSavedText(storedAct.act.id)).toBe('Earlier text');
});

test('a save that outlives the session leaves nothing', async () => {
  const save = saveAct(addAct(standIn.state));

  await Promise.allSettled([endSession('signedOut'), save]);

  expect(await listSavedActs()).toEqual([]);
  expect(await services.files.getSize('account')).toBe(0);
});

test('an act whose files are gone leaves the index', async () => {
  const { act } = await arrangeNewEdition();
  await services.files.deletePath('account/acts');

  expect(await openSavedAct(act.id)).toBeNull();
  expect(await listSavedActs()).toEqual([]);
});

test('a save lets a waiting render run before its first write', async () => {
  const writeText = jest.spyOn(services.files, 'writeText');
  const writeCountAtRender = new Promise((resolve) =>
    setTimeout(() => resolve(writeText.mock.calls.length), 0),
  );

  await saveAct(addAct(standIn.state));

  expect(await writeCountAtRender).toBe(0);
});

describe('a truncated file', () => {
  async function saveDamagedAct(fileName: string) {
    const sections = Array.from({ length: 40 }, (_, index) => ({ text: `Text ${index}` }));
    await saveAct(addAct(standIn.state, { sections }));
    const [{ id, directory }] = await listSavedActs();
    await services.files.writeText(`${directory}/${fileName}`, '');
    return id;
  }

  test('of the outline makes the act count as not saved', async () => {
    const actId = await saveDamagedAct('outline.json');

    expect(await openSavedAct(actId)).toBeNull();
  });

  test('of sections leaves the other sections readable', async () => {
    const actId = await saveDamagedAct('sections-0.json');

    await expect(readSavedText(actId, 0)).rejects.toThrow('truncated');

    expect(await readSavedText(actId, 39)).toBe('Text 39');
  });

  test('of sections is replaced by the next refresh', async () => {
    const actId = await saveDamagedAct('sections-0.json');
    await expect(readSavedText(actId, 0)).rejects.toThrow('truncated');

    await refreshSavedActs();

    expect(await readSavedText(actId, 0)).toBe('Text 0');
  });
});
