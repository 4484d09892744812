import { suspensionMessages } from '../../../server/src/modules/suspensions/messages';
import { RESTRICTED_ROUTES } from '../../../server/src/modules/suspensions/restricted-route-list';
import { requireFound, StandInError } from '../errors';
import { paginate } from '../paginate';
import type { StandInState } from '../state';
import type { Account, Handlers } from '../types';
import { GRIEVANCE_CONTACT } from './auth';
import { findProfile } from './profiles';

function getAccount(state: StandInState, accountId: string): Account {
  return requireFound(state.accounts.find(({ id }) => id === accountId));
}

export function suspendAccount(state: StandInState, accountId: string): void {
  getAccount(state, accountId).suspended = true;
  const profile = findProfile(state, accountId);
  if (profile) profile.visible = false;
}

export function liftSuspension(state: StandInState, accountId: string): void {
  getAccount(state, accountId).suspended = false;
}

export function enforceSuspension(account: Account, route: string): void {
  const isRestricted = RESTRICTED_ROUTES.includes(route.replace('{id}', ':id'));
  if (isRestricted && account.suspended) {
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
      state.accounts.filter(({ suspended }) => suspended),
      query,
    ),

  'DELETE /editor/suspensions/{accountId}': ({ state, params }) =>
    liftSuspension(state, params.accountId),
};
