import { useOwnProfile } from '../../../hooks/useOwnProfile';
import { listPageItems } from '../../../hooks/usePagedQuery';
import { useOwnRequests } from '../../../hooks/useRequestLists';
import type { ContactRequest } from '../../../hooks/useRequests';

interface EarlierInput {
  latestRequest?: ContactRequest;
  /** From the latest request that has one, or else from an advocate's own profile. */
  knownPhone?: string;
}

/** Returns what the form can offer from the requests in My requests. A removed one is never used. */
export function useEarlierInput(): EarlierInput {
  const profile = useOwnProfile().data;
  const requests = listPageItems(useOwnRequests().data).sort((first, second) =>
    second.createdAt.localeCompare(first.createdAt),
  );
  const requestPhone = requests.find(({ requester }) => requester.phone)?.requester.phone;
  return { latestRequest: requests[0], knownPhone: requestPhone ?? profile?.phone ?? undefined };
}
