/** File systems allow 255 bytes in a name, and a character takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;

/** Keeps only letters and digits, so that a title cannot name another directory. */
export function createFileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['form'];
  return `${[...words.join('-')].slice(0, MAX_BASE_NAME_LENGTH).join('')}.${extension}`;
}

/** Turns `lease-deed_2024.docx` into `Lease deed 2024`. */
export function suggestTitle(fileName: string): string {
  const words = fileName
    .replace(/\.[^.]*$/, '')
    .replace(/[-_\s]+/g, ' ')
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
