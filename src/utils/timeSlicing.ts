const TIME_SLICE_MS = 12;

/**
 * Returns a function for a long job to await between its steps. It yields to the event loop at the
 * first call and then once per time slice, because a timer in React Native waits for the next frame.
 */
export function createTimeSlicer(): () => Promise<void> {
  let deadline = 0;
  return async () => {
    if (Date.now() < deadline) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    deadline = Date.now() + TIME_SLICE_MS;
  };
}
