/** Returns "Pune, Maharashtra", or "Delhi" for a city that has its state's name. */
export function formatLocation(city: string, stateLabel: string): string {
  return [...new Set([city, stateLabel])].filter(Boolean).join(', ');
}
