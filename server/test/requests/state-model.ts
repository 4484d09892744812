import fc from 'fast-check';
import type { Profile } from '../../src/modules/profiles/schemas.js';
import type { ContactRequest } from '../../src/modules/requests/schemas.js';

type RequestStatus = ContactRequest['status'];

/** One advocate's profile and one user's requests to them, written from the product rules alone. */
export interface Model {
  status: Profile['status'];
  visible: boolean;
  isBlocked: boolean;
  requestStatuses: RequestStatus[];
}

export const initialProfileArbitrary = fc.constantFrom<Pick<Model, 'status' | 'visible'>>(
  { status: 'draft', visible: false },
  { status: 'verified', visible: true },
);

// The weights keep the profile listed for long enough to accumulate requests.
const ACTION_WEIGHTS = {
  submit: 4,
  approve: 5,
  reject: 1,
  revoke: 1,
  show: 6,
  hide: 1,
  editBio: 1,
  editIdentity: 1,
  send: 9,
  read: 2,
  accept: 2,
  decline: 2,
  withdraw: 4,
  block: 1,
  unblock: 2,
};
export type Action = keyof typeof ACTION_WEIGHTS;

export interface Step {
  action: Action;
  /** Selects the request to act on, modulo the number of requests. */
  requestIndex: number;
}

export const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as Action),
      weight,
    })),
  ),
  requestIndex: fc.nat(10),
});

/** Returns the fields that `step` changes, or false if the server must refuse it. */
export function predictChanges(
  model: Model,
  { action, requestIndex }: Step,
): Partial<Model> | false {
  const { status, visible, isBlocked, requestStatuses } = model;
  const index = requestIndex % requestStatuses.length;
  const requestStatus = requestStatuses[index];
  const unopenedCount = requestStatuses.filter((value) => value === 'sent').length;
  const moveRequest = (from: RequestStatus[], to: RequestStatus): Partial<Model> | false =>
    requestStatus !== undefined &&
    [...from, to].includes(requestStatus) && { requestStatuses: requestStatuses.with(index, to) };

  switch (action) {
    case 'submit':
      return status === 'verified' ? {} : { status: 'pending' };
    case 'approve':
      return status === 'pending' && { status: 'verified' };
    case 'reject':
      return status === 'pending' && { status: 'rejected' };
    case 'revoke':
      return status === 'verified' && { status: 'rejected', visible: false };
    case 'show':
      return status === 'verified' && { visible: true };
    case 'hide':
      return { visible: false };
    case 'editBio':
      return {};
    case 'editIdentity':
      return status === 'verified' ? { status: 'pending', visible: false } : {};
    case 'send':
      return (
        visible &&
        !isBlocked &&
        unopenedCount < 3 && { requestStatuses: [...requestStatuses, 'sent'] }
      );
    case 'read':
      if (requestStatus === 'accepted' || requestStatus === 'declined') return {};
      return moveRequest(['sent'], 'read');
    case 'accept':
      return moveRequest(isBlocked ? [] : ['sent', 'read'], 'accepted');
    case 'decline':
      return moveRequest(['sent', 'read'], 'declined');
    case 'withdraw':
      return moveRequest(['sent', 'read'], 'withdrawn');
    case 'block':
      return requestStatus !== undefined && { isBlocked: true };
    case 'unblock':
      return { isBlocked: false };
  }
}
