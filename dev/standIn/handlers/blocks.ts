import { getCounterpart } from '../../../src/utils/counterpart';
import { paginate } from '../paginate';
import { getRequest, toContactRequest } from '../requestRecords';
import type { Handlers } from '../types';

export const blockHandlers: Handlers = {
  'POST /requests/{id}/block': ({ state, account, params }) => {
    const request = getRequest(state, account, params.id);
    const response = toContactRequest(state, account, request);
    if (response.contactState === 'blocked') return response;
    const { accountId, name } = getCounterpart(response);
    state.blocks.unshift({
      blockerId: account.id,
      accountId,
      name,
      createdAt: new Date().toISOString(),
    });
    return toContactRequest(state, account, request);
  },

  'GET /blocks': ({ state, account, query }) =>
    paginate(
      state.blocks.filter(({ blockerId }) => blockerId === account.id),
      query,
    ),

  'DELETE /blocks/{accountId}': ({ state, account, params }) => {
    state.blocks = state.blocks.filter(
      ({ blockerId, accountId }) => blockerId !== account.id || accountId !== params.accountId,
    );
  },
};
