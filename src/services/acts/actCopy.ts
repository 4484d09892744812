import { createTimeSlicer } from '../../utils/timeSlicing';
import { readJsonFile } from '../readJsonFile';
import { getServices } from '../registry';
import type { ActCopy, ActDocument, ActOutline, ActSection, Schedule } from './types';

/** Part of the stored format: a saved act's files hold this many sections each. */
const SECTIONS_PER_CHUNK = 32;

const OUTLINE_NAME = 'outline';

function getFilePath(directory: string, name: string): string {
  return `${directory}/${name}.json`;
}

function createOutline({ act, chapters, items, schedules }: ActDocument): ActOutline {
  return {
    act,
    chapters,
    sections: items.map(({ id, number, heading, isRepealed, notice }) => ({
      id,
      number,
      heading,
      isRepealed,
      notice,
    })),
    scheduleTitles: schedules.map(({ title }) => title),
  };
}

export function listChunkIndexes({ sections }: ActOutline): number[] {
  return [...Array(Math.ceil(sections.length / SECTIONS_PER_CHUNK)).keys()];
}

export async function readSection(
  copy: ActCopy,
  sectionIndex: number,
): Promise<ActSection | undefined> {
  const chunk = await copy.readChunk(Math.floor(sectionIndex / SECTIONS_PER_CHUNK));
  return chunk[sectionIndex % SECTIONS_PER_CHUNK];
}

export function createMemoryCopy(actDocument: ActDocument): ActCopy {
  const { items, schedules } = actDocument;
  return {
    ...createOutline(actDocument),
    readChunk: async (index) =>
      items.slice(index * SECTIONS_PER_CHUNK, (index + 1) * SECTIONS_PER_CHUNK),
    readSchedule: async (index) => schedules[index],
  };
}

export async function writeActFiles(directory: string, actDocument: ActDocument): Promise<void> {
  const copy = createMemoryCopy(actDocument);
  const yieldIfDue = createTimeSlicer();

  async function writeJson(name: string, value: unknown): Promise<void> {
    // A write blocks the JavaScript thread, and the person is already reading the act.
    await yieldIfDue();
    await getServices().files.writeText(getFilePath(directory, name), JSON.stringify(value));
  }

  for (const index of listChunkIndexes(copy))
    await writeJson(`sections-${index}`, await copy.readChunk(index));
  for (const [index, schedule] of actDocument.schedules.entries())
    await writeJson(`schedule-${index}`, schedule);
  await writeJson(OUTLINE_NAME, createOutline(actDocument));
}

/** Returns null if `directory` holds no act. A read of a damaged file calls `onDamage` and rejects. */
export async function openFileCopy(
  directory: string,
  onDamage: () => Promise<void>,
): Promise<ActCopy | null> {
  async function readPart<Value>(name: string): Promise<Value> {
    const path = getFilePath(directory, name);
    const value = await readJsonFile<Value>(path);
    if (value) return value;
    await onDamage();
    throw new Error(`The act file "${path}" is missing or truncated.`);
  }

  const outline = await readJsonFile<ActOutline>(getFilePath(directory, OUTLINE_NAME));
  if (!outline) return null;
  return {
    ...outline,
    readChunk: (index) => readPart<ActSection[]>(`sections-${index}`),
    readSchedule: (index) => readPart<Schedule>(`schedule-${index}`),
  };
}
