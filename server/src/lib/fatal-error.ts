/** Prints why a command or the server's start failed, and sets the exit code. */
export function reportFatalError(error: unknown): void {
  // Drizzle's query error holds the SQL and its parameters; the reason is in its cause.
  // Importing `unwrapQueryError` would load Drizzle and pg for `parse-act`, which needs neither.
  const reason = error instanceof Error && 'query' in error ? error.cause : error;
  console.error(reason instanceof Error ? reason.message : reason);
  process.exitCode = 1;
}
