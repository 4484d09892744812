import { useSessionStore } from '../stores/sessionStore';

/** An account that an earlier release stored has no `suspended` until it is next fetched. */
export function useIsSuspended(): boolean {
  return useSessionStore((session) => session.account?.suspended ?? false);
}
