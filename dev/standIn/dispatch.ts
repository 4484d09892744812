import type { InternalAxiosRequestConfig } from 'axios';
import { commonMessages } from '../../server/src/lib/messages';
import type { ApiRoute } from '../../src/services/api/types';
import { matchRoute } from '../routeTemplates';
import { StandInError } from './errors';
import { enforceSuspension } from './handlers/suspensions';
import type { StandInState } from './state';
import type { Account, Handlers, StandInRequest } from './types';

const PUBLIC_PATH_PATTERN = /^\/(auth\/(register|login|password)|health|reference-data|privacy)/;
const ADVOCATE_PATH_PATTERN = /^\/(me\/(profile|photo|certificate)|inbox)/;

function authenticate(state: StandInState, token: string): Account {
  const session = state.sessions.find((candidate) => candidate.token === token);
  const account = state.accounts.find(({ id }) => id === session?.accountId);
  if (!account) throw new StandInError(401, 'unauthenticated', commonMessages.sessionEnded.en);
  return account;
}

function authorize(account: Account, path: string): void {
  if (path.startsWith('/editor/') && !account.isEditor) {
    throw new StandInError(403, 'forbidden', commonMessages.editorsOnly.en);
  }
  if (ADVOCATE_PATH_PATTERN.test(path) && account.role !== 'advocate') {
    throw new StandInError(403, 'forbidden', commonMessages.advocatesOnly.en);
  }
}

/** Of several matching routes, a static path such as `/requests/mine` wins. */
function findRoute(
  handlers: Handlers,
  method: string,
  path: string,
): { route: ApiRoute; params: object } {
  const [bestMatch] = (Object.keys(handlers) as ApiRoute[])
    .flatMap((route) => {
      const params = matchRoute(route, method, path);
      return params ? { route, params } : [];
    })
    .sort((first, second) => Object.keys(first.params).length - Object.keys(second.params).length);
  if (bestMatch) return bestMatch;

  const message = `The in-memory API has no handler for ${method.toUpperCase()} ${path}`;
  console.warn(message);
  throw new StandInError(501, 'not_implemented', message);
}

/** Checks access, runs the request's handler and returns the response body. */
export function dispatchRequest(
  handlers: Handlers,
  state: StandInState,
  config: InternalAxiosRequestConfig,
): unknown {
  const { method = 'get', url: path = '' } = config;
  const { route, params } = findRoute(handlers, method, path);
  const getHeader = (name: string): string | undefined => config.headers.get(name)?.toString();
  const token = getHeader('Authorization')?.replace('Bearer ', '') ?? '';
  if (!PUBLIC_PATH_PATTERN.test(path)) {
    const account = authenticate(state, token);
    authorize(account, path);
    enforceSuspension(account, route);
  }

  const request: Record<keyof StandInRequest<ApiRoute>, unknown> = {
    state,
    get account() {
      return authenticate(state, token);
    },
    token,
    language: getHeader('Accept-Language') === 'hi' ? 'hi' : 'en',
    params,
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };

  const idempotencyKey = getHeader('Idempotency-Key');
  const earlierResponse = idempotencyKey && state.responsesByIdempotencyKey.get(idempotencyKey);
  if (earlierResponse) return earlierResponse;

  // The route is known only at run time, so its handler's parameter type cannot be checked here.
  const response = handlers[route]?.(request as never);
  if (idempotencyKey) state.responsesByIdempotencyKey.set(idempotencyKey, response);
  return response;
}
