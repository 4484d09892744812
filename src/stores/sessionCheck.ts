import { useSessionStore } from './sessionStore';

/** Returns a predicate that turns false when this session ends, for a job that may outlive it. */
export function createSessionCheck(): () => boolean {
  const { token } = useSessionStore.getState();
  return () => token !== null && useSessionStore.getState().token === token;
}
