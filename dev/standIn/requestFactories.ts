import type { BodyOf } from '../../src/services/api/types';
import type { Session } from '../launch';
import { createId } from './createId';
import { addAccount, addAdvocate } from './factories';
import { sendMessage } from './handlers/conversations';
import { createRequest, decideRequest } from './handlers/requests';
import type { StandInState } from './state';

export interface AddedRequest {
  requestId: string;
  user: Session;
  advocate: Session;
}

export type RequestOptions = Partial<BodyOf<'POST /requests'> & Omit<AddedRequest, 'requestId'>>;

export const SAMPLE_REQUEST = {
  subject: 'Deposit not returned',
  message: 'My landlord has kept the deposit for three months after I moved out.',
  preferredMethod: 'in_app',
} as const;

/** Adds a request with status `sent`, between new accounts unless the options name them. */
export function addRequest(
  state: StandInState,
  { user = addAccount(state), advocate = addAdvocate(state), ...fields }: RequestOptions = {},
): AddedRequest {
  const body = { ...SAMPLE_REQUEST, advocateId: advocate.account.id, ...fields };
  return { requestId: createRequest(state, user.account, body).id, user, advocate };
}

export function addAcceptedRequest(state: StandInState, options?: RequestOptions): AddedRequest {
  const request = addRequest(state, options);
  decideRequest(state, request.advocate.account, request.requestId, 'accepted');
  return request;
}

export function addMessage(
  state: StandInState,
  sender: Session,
  requestId: string,
  text: string,
): void {
  sendMessage(state, sender.account, requestId, { id: createId(), text });
}

export function addBlock(state: StandInState, blocker: Session, { account }: Session): void {
  const createdAt = new Date().toISOString();
  state.blocks.push({
    blockerId: blocker.account.id,
    accountId: account.id,
    name: account.name,
    createdAt,
  });
}
