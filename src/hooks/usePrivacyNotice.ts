import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../services/api/client';
import type { ResponseOf } from '../services/api/types';

export function usePrivacyNotice(): UseQueryResult<ResponseOf<'GET /privacy'>> {
  return useQuery({ queryKey: ['privacyNotice'], queryFn: () => callApi('GET /privacy') });
}
