import { create, isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { REQUEST_TIMEOUT_MS } from '../../constants/limits';
import { getLanguage } from '../../i18n';
import { expireSession, markAccountSuspended, useSessionStore } from '../../stores/sessionStore';
import type { PickedFile } from '../device/types';
import { getServices } from '../registry';
import { runWithIdleTimeout } from '../runWithIdleTimeout';
import { ApiError, convertAxiosError } from './ApiError';
import type { ApiRoute, BodyOf, ParamsOf, QueryOf, ResponseOf } from './types';

export interface CallOptions<Route extends ApiRoute> {
  params?: ParamsOf<Route>;
  query?: QueryOf<Route>;
  body?: BodyOf<Route>;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** Receives the uploaded fraction of the body, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

/** These routes parse or index a whole act or mapping table before they respond. */
const SLOW_ROUTES: ApiRoute[] = [
  'POST /editor/acts/import',
  'POST /editor/acts/import-text',
  'POST /editor/acts/{id}/edition/publish',
  'POST /editor/mappings',
];
const SLOW_RESPONSE_TIMEOUT_MS = 180_000;

/** Without a request timeout, iOS's default of 60 s would end the wait for a slow response. */
const UPLOAD_TOTAL_TIMEOUT_MS = 3_600_000;

const httpClient = create();

httpClient.interceptors.response.use(undefined, async (error: unknown) => {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  const apiError = convertAxiosError(error);

  // A late response to an earlier session's request must not end the current session.
  const { token } = useSessionStore.getState();
  const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${token}`;
  if (apiError.status === 401 && usedCurrentToken) await expireSession();
  if (apiError.code === 'account_suspended' && usedCurrentToken) markAccountSuspended();
  throw apiError;
});

/** The headers of every request to the API, including images and downloads. */
export function getRequestHeaders(): Record<string, string> {
  const { token } = useSessionStore.getState();
  return { 'Accept-Language': getLanguage(), ...(token && { Authorization: `Bearer ${token}` }) };
}

/** Makes a `photoUrl` or `fileUrl` absolute. */
export function resolveApiUrl(relativeUrl: string): string {
  return `${getServices().apiUrl}${relativeUrl}`;
}

export function createUploadBody(file: PickedFile, fields: Record<string, string> = {}): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  file.appendToForm(formData, 'file');
  return formData;
}

function fillPathTemplate(pathTemplate: string, params: object = {}): string {
  return Object.entries(params).reduce(
    (path, [name, value]) => path.replace(`{${name}}`, encodeURIComponent(String(value))),
    pathTemplate,
  );
}

/** A large body takes minutes on a slow connection, so `responseTimeoutMs` starts after its last byte. */
function sendUpload(
  config: AxiosRequestConfig,
  responseTimeoutMs: number,
  options: Pick<CallOptions<ApiRoute>, 'signal' | 'onUploadProgress'>,
): Promise<AxiosResponse> {
  return runWithIdleTimeout(options.signal, (signal, restartTimer) =>
    httpClient.request({
      ...config,
      signal,
      timeout: UPLOAD_TOTAL_TIMEOUT_MS,
      onUploadProgress({ progress = 0 }) {
        restartTimer(progress < 1 ? REQUEST_TIMEOUT_MS : responseTimeoutMs);
        options.onUploadProgress?.(progress);
      },
    }),
  );
}

/** Calls one route once. Rejects with an ApiError, unless `options.signal` aborted the call. */
export async function callApi<Route extends ApiRoute>(
  route: Route,
  options: CallOptions<Route> = {},
): Promise<ResponseOf<Route>> {
  const [method, pathTemplate = ''] = route.split(' ');
  const body: unknown = options.body;
  const contentType = body instanceof FormData ? 'multipart/form-data' : 'application/json';
  const isUpload = body instanceof FormData || options.onUploadProgress !== undefined;
  const timeout = SLOW_ROUTES.includes(route) ? SLOW_RESPONSE_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const config: AxiosRequestConfig = {
    adapter: getServices().httpAdapter,
    baseURL: getServices().apiUrl,
    method,
    url: fillPathTemplate(pathTemplate, options.params),
    params: options.query,
    data: body,
    headers: {
      ...getRequestHeaders(),
      // False stops axios from labelling an empty body as a URL-encoded form.
      'Content-Type': body === undefined ? false : contentType,
      ...options.headers,
    },
  };

  try {
    const response: AxiosResponse<ResponseOf<Route>> = isUpload
      ? await sendUpload(config, timeout, options)
      : await httpClient.request({ ...config, timeout, signal: options.signal });
    return response.data;
  } catch (error) {
    if (error instanceof ApiError && error.status === null) getServices().network.refreshState();
    throw error;
  }
}
