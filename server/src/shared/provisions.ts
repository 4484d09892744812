/** Joins the distinct items of comma-separated lists. */
export function joinDistinct(lists: string[]): string {
  return [...new Set(lists.flatMap((list) => list.split(', ')))].join(', ');
}

/** Joins the parts of one section: "191(2), 191(3)". The bare number covers all of its parts. */
export function mergeProvisions(provisions: string[]): string {
  return provisions.find((provision) => !provision.includes('(')) ?? joinDistinct(provisions);
}

/** Returns true if `part` ("351(2)(a)") is one of `provisions` ("351(2), 351(3)") or lies in one. */
export function isWithinProvision(part: string, provisions: string): boolean {
  return provisions
    .split(', ')
    .some((provision) => part === provision || part.startsWith(`${provision}(`));
}
