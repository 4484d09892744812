import { addAct } from '../dev/standIn/actFactories';
import { StandInState } from '../dev/standIn/state';
import { createMemoryCopy } from '../src/services/acts/actCopy';
import { findInActs } from '../src/services/acts/findInActs';
import { findSectionByNumber } from '../src/utils/actContents';
import { findWordDifferences } from '../src/utils/findWordDifferences';

const copy = createMemoryCopy(
  addAct(new StandInState(), {
    shortNames: ['STA'],
    sections: [
      { number: '1', heading: 'Parents', text: 'A deposit is held as security.' },
      {
        number: '2',
        heading: 'Interest',
        text: 'The security deposit carries interest.\nIt is paid yearly.',
      },
      { number: '498A', heading: 'Security deposit', text: 'किराया हर महीने देना होगा।' },
    ],
    schedules: [
      {
        title: 'The Schedule',
        text: 'Whitewashing | Landlord\nTaps | Tenant\nRoof | Landlord',
        amendmentNotes: [],
      },
    ],
  }),
);

function findInCopy(searchText: string) {
  return findInActs([async () => copy], searchText, new AbortController().signal);
}

async function findHeadings(searchText: string) {
  return (await findInCopy(searchText)).map(({ heading }) => heading);
}

describe('findInActs', () => {
  test('ranks a heading before a phrase before separate words', async () => {
    expect(await findHeadings('Security deposit')).toEqual([
      'Security deposit',
      'Interest',
      'Parents',
    ]);
  });

  test.each([
    ['498-a', ['Security deposit']],
    ['STA section 2', ['Interest']],
    ['STA २', ['Interest']],
    ['किराया', ['Security deposit']],
    ['whitewash', ['The Schedule']],
    ['schedule', ['The Schedule']],
    ['rent', []],
    ['(.*', []],
  ])('"%s" finds %j', async (searchText, expected) => {
    expect(await findHeadings(searchText)).toEqual(expected);
  });

  test.each([
    ['carries', 0],
    ['it is paid', 1],
    ['yearly paid', 1],
    ['Interest', undefined],
    ['2', undefined],
  ])('"%s" opens at paragraph %s', async (searchText, expected) => {
    const [{ location }] = await findInCopy(searchText);

    expect(location.paragraphIndex).toBe(expected);
  });

  test('each matching row of a schedule is a result', async () => {
    const results = await findInCopy('landlord');

    expect(results.map(({ location }) => location.paragraphIndex)).toEqual([0, 2]);
  });

  test('an aborted search opens no further act', async () => {
    const controller = new AbortController();
    const openCopy = jest.fn(async () => copy);
    const search = findInActs([openCopy, openCopy], 'deposit', controller.signal);

    controller.abort();
    await search;

    expect(openCopy).toHaveBeenCalledTimes(1);
  });

  describe('time slicing', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    test('quick batches share one timer', async () => {
      const search = findHeadings('whitewash');

      await jest.advanceTimersToNextTimerAsync();

      expect(jest.getTimerCount()).toBe(0);
      expect(await search).toEqual(['The Schedule']);
    });

    test('after a slow batch, an abort from a later task stops the search', async () => {
      const controller = new AbortController();
      async function readSlowChunk(chunkIndex: number) {
        jest.advanceTimersByTime(100);
        setTimeout(() => controller.abort(), 0);
        return copy.readChunk(chunkIndex);
      }
      const search = findInActs(
        [async () => ({ ...copy, readChunk: readSlowChunk })],
        'deposit',
        controller.signal,
      );

      await jest.runAllTimersAsync();

      expect(await search).toEqual([]);
    });
  });
});

test.each(['498a', 's. 498-A(1)', 'धारा 498 A', 'धारा ४९८A'])(
  '"%s" jumps to section 498A',
  (text) => {
    expect(findSectionByNumber(copy, text)?.number).toBe('498A');
  },
);

test('findWordDifferences gives the ranges of the replaced words', () => {
  expect(findWordDifferences('for two years', 'for seven years')).toEqual({
    old: [{ start: 4, end: 7 }],
    new: [{ start: 4, end: 9 }],
  });
});
