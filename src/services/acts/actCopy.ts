import { getServices } from '../registry';
import type { ActCopy, ActDocument, ActOutline, ActSection, Schedule } from './types';

/** Part of the stored format: a saved act's files hold this many sections each. */
const SECTIONS_PER_CHUNK = 32;

const OUTLINE_NAME = 'outline';

function getFilePath(directory: string, name: string): string {
  return `${directory}/${name}.json`;
}

async function readJson<Value>(directory: string, name: string): Promise<Value> {
  return JSON.parse(await getServices().files.readText(getFilePath(directory, name))) as Value;
}

function writeJson(directory: string, name: string, value: unknown): Promise<void> {
  return getServices().files.writeText(getFilePath(directory, name), JSON.stringify(value));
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
  for (const index of listChunkIndexes(copy))
    await writeJson(directory, `sections-${index}`, await copy.readChunk(index));
  for (const [index, schedule] of actDocument.schedules.entries())
    await writeJson(directory, `schedule-${index}`, schedule);
  await writeJson(directory, OUTLINE_NAME, createOutline(actDocument));
}

/** Returns null if `directory` holds no act. */
export async function openFileCopy(directory: string): Promise<ActCopy | null> {
  if (!(await getServices().files.hasFile(getFilePath(directory, OUTLINE_NAME)))) return null;
  return {
    ...(await readJson<ActOutline>(directory, OUTLINE_NAME)),
    readChunk: (index) => readJson<ActSection[]>(directory, `sections-${index}`),
    readSchedule: (index) => readJson<Schedule>(directory, `schedule-${index}`),
  };
}
