import { getServices } from './registry';

/** Returns null if the file at `path` is missing or truncated, as a power loss can leave it. */
export async function readJsonFile<Value>(path: string): Promise<Value | null> {
  const { files } = getServices();
  if (!(await files.hasFile(path))) return null;
  const json = await files.readText(path);
  try {
    return JSON.parse(json) as Value;
  } catch {
    return null;
  }
}
