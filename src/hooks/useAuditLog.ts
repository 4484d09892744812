import { callApi } from '../services/api/client';
import type { ItemOf, QueryOf, ResponseOf } from '../services/api/types';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type AuditEntry = ItemOf<'GET /editor/audit'>;
export type AuditKind = NonNullable<QueryOf<'GET /editor/audit'>['kind']>;

export function useAuditLog(
  kind: AuditKind | undefined,
  searchText: string,
): PagedQuery<ResponseOf<'GET /editor/audit'>> {
  return usePagedQuery({
    queryKey: ['auditLog', kind, searchText],
    keepsPreviousRows: true,
    fetchPage: (cursor, signal) =>
      callApi('GET /editor/audit', { query: { kind, q: searchText || undefined, cursor }, signal }),
  });
}
