import { suspensionMessages } from '../../../server/src/modules/suspensions/messages';
import { RESTRICTED_ROUTES } from '../../../server/src/modules/suspensions/restricted-route-list';
import { StandInError } from '../errors';
import { paginate } from '../paginate';
import type { StandInState } from '../state';
import type { Account, Handlers } from '../types';
import { GRIEVANCE_CONTACT } from './auth';
import { findProfile } from './profiles';

export function suspendAccount(state: StandInState, accountId: string): void {
  state.suspendedAccountIds.add(accountId);
  const profile = findProfile(state, accountId);
  if (profile) profile.visible = false;
}

export function enforceSuspension(state: StandInState, account: Account, route: string): void {
  const isRestricted = RESTRICTED_ROUTES.includes(route.replace('{id}', ':id'));
  if (isRestricted && state.suspendedAccountIds.has(account.id)) {
    throw new StandInError(
      403,
      'account_suspended',
      suspensionMessages.suspended(GRIEVANCE_CONTACT).en,
    );
  }
}

export const suspensionHandlers: Handlers = {
  'GET /editor/suspensions': ({ state, query }) =>
    paginate(
      state.accounts.filter(({ id }) => state.suspendedAccountIds.has(id)),
      query,
    ),

  'DELETE /editor/suspensions/{accountId}': ({ state, params }) => {
    state.suspendedAccountIds.delete(params.accountId);
  },
};
