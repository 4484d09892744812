import { afterAll } from 'vitest';

const cleanups: (() => Promise<void>)[] = [];

afterAll(async () => {
  for (const cleanUp of cleanups.reverse()) await cleanUp();
});

/** Unlike `afterAll`, this can be called from inside a test. Cleanups run in reverse order. */
export function onFileFinished(cleanUp: () => Promise<void>): void {
  cleanups.push(cleanUp);
}
