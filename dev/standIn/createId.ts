let idCount = 0;

/** Returns a sequential id in UUID form. */
export function createId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}
