/** Thrown by a handler to answer with the API's error body. */
export class StandInError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
  }
}

export function createFieldError(field: string, message: string): StandInError {
  return new StandInError(400, 'validation_failed', message, { [field]: message });
}

/** Returns `value`, or throws a 404 if it is null or undefined. */
export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value == null) throw new StandInError(404, 'not_found', "We couldn't find that.");
  return value;
}
