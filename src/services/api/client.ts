import { create, isAxiosError, isCancel } from 'axios';

import { REQUEST_TIMEOUT_MS } from '../../constants/limits';
import { getLanguage } from '../../i18n';
import { expireSession, useSessionStore } from '../../stores/sessionStore';
import type { PickedFile } from '../device/types';
import { getServices } from '../registry';
import { convertAxiosError } from './ApiError';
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

/** A file of several megabytes cannot cross a slow mobile connection within the usual timeout. */
const UPLOAD_TIMEOUT_MS = 180_000;

const httpClient = create();

httpClient.interceptors.response.use(undefined, async (error: unknown) => {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  const apiError = convertAxiosError(error);
  if (apiError.status === null) getServices().network.refreshState();

  // A late response to an earlier session's request must not end the current session.
  const { token } = useSessionStore.getState();
  const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${token}`;
  if (apiError.status === 401 && usedCurrentToken) await expireSession();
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

/** Calls one route once. Rejects with an ApiError, unless `options.signal` aborted the call. */
export async function callApi<Route extends ApiRoute>(
  route: Route,
  options: CallOptions<Route> = {},
): Promise<ResponseOf<Route>> {
  const [method, pathTemplate = ''] = route.split(' ');
  const { onUploadProgress } = options;
  const body: unknown = options.body;
  const isUpload = body instanceof FormData;
  const contentType = isUpload ? 'multipart/form-data' : 'application/json';

  const response = await httpClient.request<ResponseOf<Route>>({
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
    signal: options.signal,
    timeout: isUpload || onUploadProgress ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    onUploadProgress: onUploadProgress && ((event): void => onUploadProgress(event.progress ?? 0)),
  });
  return response.data;
}
