import type { ApiRoute, BodyOf, ParamsOf, QueryOf, ResponseOf } from '../../src/services/api/types';
import type { StandInState } from './state';

export type Account = ResponseOf<'GET /me'>;
export type Profile = ResponseOf<'GET /me/profile'>;

export interface StandInRequest<Route extends ApiRoute> {
  state: StandInState;
  /** The caller. Reading it on a public route without a session answers 401. */
  account: Account;
  token: string;
  language: 'en' | 'hi';
  params: NonNullable<ParamsOf<Route>>;
  query: QueryOf<Route>;
  body: BodyOf<Route>;
}

/** A handler returns the response body, or throws a StandInError. A file's body is a string. */
export type Handlers = {
  [Route in ApiRoute]?: (request: StandInRequest<Route>) => ResponseOf<Route>;
};
