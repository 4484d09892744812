import { AxiosError } from 'axios';
import type { ApiRoute } from '../../src/services/api/types';
import { standIn } from './renderApp';

/** The next call to `route` takes effect, but the app sees a timeout. */
export function loseNextResponse(route: ApiRoute): void {
  const handleRequest = standIn.handlers[route];
  standIn.handlers[route] = (request: unknown) => {
    Object.assign(standIn.handlers, { [route]: handleRequest });
    handleRequest?.(request as never);
    throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED);
  };
}
