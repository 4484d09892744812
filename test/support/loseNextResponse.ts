import { AxiosError } from 'axios';
import { matchRoute } from '../../dev/routeTemplates';
import type { ApiRoute } from '../../src/services/api/types';
import { services, standIn } from './renderApp';

/** The next call to `route` takes effect, but the app sees a timeout. */
export function loseNextResponse(route: ApiRoute): void {
  services.httpAdapter = async (config) => {
    const response = await standIn.httpAdapter(config);
    if (!matchRoute(route, config.method ?? '', config.url ?? '')) return response;
    services.httpAdapter = standIn.httpAdapter;
    throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED);
  };
}
