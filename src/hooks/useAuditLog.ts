import { callApi } from '../services/api/client';
import type { ItemOf, ResponseOf } from '../services/api/types';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type AuditEntry = ItemOf<'GET /editor/audit'>;

export function useAuditLog(): PagedQuery<ResponseOf<'GET /editor/audit'>> {
  return usePagedQuery({
    queryKey: ['auditLog'],
    fetchPage: (cursor, signal) => callApi('GET /editor/audit', { query: { cursor }, signal }),
  });
}
