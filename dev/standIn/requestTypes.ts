import type { ItemOf, ResponseOf } from '../../src/services/api/types';

export type ContactRequest = ResponseOf<'GET /requests/{id}'>;
export type Side = ContactRequest['callerSide'];
export type Message = ItemOf<'GET /requests/{id}/messages'>;

type DerivedField =
  | 'callerSide'
  | 'contactState'
  | 'isArchived'
  | 'reportStatus'
  | 'unreadCount'
  | 'lastMessage'
  | 'requester'
  | 'advocate';

export interface StoredRequest extends Omit<ContactRequest, DerivedField> {
  /** What responses do not hold directly. */
  internal: {
    advocateName: string;
    phone?: string;
    withdrawnAfterRead?: boolean;
    isArchived: Record<Side, boolean>;
    /** For each side, the unread message ids, preceded by the request's id for itself or its decision. */
    unreadIds: Record<Side, string[]>;
    /** Newest first. */
    messages: Message[];
  };
}

export interface StoredBlock extends ItemOf<'GET /blocks'> {
  blockerId: string;
}
