/** A subject as the statutes word it, where they deal with it, and what people call it. */
export type TopicEntry = [
  statutoryWording: string,
  /** Citations separated by semicolons, current law first. Empty where the law differs by state. */
  citations: string,
  /** Comma-separated, in English, Hindi and romanised Hindi. Word order is ignored. */
  everydayTerms: string,
];
