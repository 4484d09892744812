/** The in-memory API's whole text search: a case-insensitive substring of any of `texts`. */
export function containsText(texts: string[], searchText = ''): boolean {
  return texts.some((text) => text.toLowerCase().includes(searchText.trim().toLowerCase()));
}
