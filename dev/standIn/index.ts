import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../src/services/device/types';
import { dispatchRequest } from './dispatch';
import { StandInError } from './errors';
import { HANDLERS } from './handlers';
import { StandInState } from './state';
import type { Handlers } from './types';

const DELAY_MS = 3000;

export interface Switches {
  /** Each response takes DELAY_MS. */
  delay: boolean;
  /** Each request fails without a response. */
  offline: boolean;
  /** Each write is answered with 409. */
  refusal: boolean;
}

export interface StandIn {
  state: StandInState;
  /** This instance's route table. A test may replace an entry. */
  handlers: Handlers;
  switches: StoreApi<Switches>;
  httpAdapter: AxiosAdapter;
}

/** Creates an empty in-memory API. */
export function createStandIn(): StandIn {
  const state = new StandInState();
  const handlers = { ...HANDLERS };
  const switches = createStore<Switches>(() => ({ delay: false, offline: false, refusal: false }));

  function createResponse(config: InternalAxiosRequestConfig): { status: number; body: unknown } {
    try {
      if (switches.getState().refusal && config.method !== 'get') {
        throw new StandInError(409, 'refused', "This can't be done right now.");
      }
      const body = dispatchRequest(handlers, state, config);
      return { status: body === undefined ? 204 : 200, body };
    } catch (error) {
      if (!(error instanceof StandInError)) throw error;
      const { status, code, message, fieldErrors } = error;
      return { status, body: { code, message, fieldErrors } };
    }
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    if (switches.getState().delay) await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
    if (switches.getState().offline)
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status, body } = createResponse(config);
    // Serializing keeps the app from sharing objects with the state.
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, statusText: '', data, headers: {}, config };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(
        `Request failed with status code ${status}`,
        undefined,
        config,
        undefined,
        response,
      );
    }
    return response;
  };

  return { state, handlers, switches, httpAdapter };
}

/** Replaces the services that reach the server: HTTP, downloads and the connectivity probe. */
export function connectToStandIn(
  deviceServices: Omit<Services, 'apiUrl' | 'network'>,
  { httpAdapter, switches }: StandIn,
): Services {
  return {
    ...deviceServices,
    // With no prefix, a `fileUrl` is a route's path and a `photoUrl` may be a data URI.
    apiUrl: '',
    httpAdapter,
    files: {
      ...deviceServices.files,
      async downloadFile(url, path, { headers, signal, onProgress }) {
        const response = await axios.get<string>(url, {
          adapter: httpAdapter,
          headers,
          signal,
          responseType: 'text',
        });
        onProgress(1);
        await deviceServices.files.writeText(path, response.data);
      },
    },
    network: {
      subscribe(listener) {
        listener(!switches.getState().offline);
        return switches.subscribe(({ offline }) => listener(!offline));
      },
      refreshState: () => undefined,
    },
  };
}
