import { randomUUID } from 'node:crypto';
import type { Session } from '../../dev/launch';
import {
  SAMPLE_REQUEST,
  type AddedRequest,
  type RequestOptions,
} from '../../dev/standIn/requestFactories';
import type { TestApi } from '../../dev/testApi';

/** Creates a request with status `sent`, between new accounts unless `options` names them. */
export async function createRequest(
  api: TestApi,
  options: RequestOptions = {},
): Promise<AddedRequest> {
  const {
    user = await api.createAccount(),
    advocate = await api.createListedAdvocate(),
    ...fields
  } = options;
  const body = { ...SAMPLE_REQUEST, advocateId: advocate.account.id, ...fields };
  const { id } = await api.call('POST /requests', { as: user, body });
  return { requestId: id, user, advocate };
}

export async function createAcceptedRequest(
  api: TestApi,
  options?: RequestOptions,
): Promise<AddedRequest> {
  const request = await createRequest(api, options);
  await api.call('POST /inbox/{id}/accept', {
    as: request.advocate,
    params: { id: request.requestId },
  });
  return request;
}

/** Creates three requests with status `sent` between the same new accounts. */
export async function reachRequestLimit(api: TestApi): Promise<AddedRequest> {
  const { user, advocate } = await createRequest(api);
  await createRequest(api, { user, advocate });
  return createRequest(api, { user, advocate });
}

export async function sendMessage(
  api: TestApi,
  sender: Session,
  requestId: string,
  text: string,
): Promise<void> {
  await api.call('POST /requests/{id}/messages', {
    as: sender,
    params: { id: requestId },
    body: { id: randomUUID(), text },
  });
}
