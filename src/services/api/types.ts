import type { paths } from './schema.generated';

type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type RouteEntry = {
  [Path in keyof paths]: {
    [Method in HttpMethod]: paths[Path][Method] extends { responses: unknown }
      ? { route: `${Uppercase<Method>} ${Path}`; operation: paths[Path][Method] }
      : never;
  }[HttpMethod];
}[keyof paths];

type Operations = { [Entry in RouteEntry as Entry['route']]: Entry['operation'] };

/** A method and path of the OpenAPI file, such as `GET /advocates/{accountId}`. */
export type ApiRoute = keyof Operations;

export type ParamsOf<Route extends ApiRoute> = Operations[Route]['parameters']['path'];

export type QueryOf<Route extends ApiRoute> = NonNullable<Operations[Route]['parameters']['query']>;

type RequestContent<Body> =
  | (Body extends { content: { 'application/json': infer Json } } ? Json : never)
  | (Body extends { content: { 'multipart/form-data': unknown } } ? FormData : never);

export type BodyOf<Route extends ApiRoute> = RequestContent<Operations[Route]['requestBody']>;

type ResponseContent<Response> = Response extends { content: { 'application/json': infer Json } }
  ? Json
  : void;

type SuccessResponse<Responses> = Responses[keyof Responses & (200 | 201 | 202 | 204)];

export type ResponseOf<Route extends ApiRoute> = ResponseContent<
  SuccessResponse<Operations[Route]['responses']>
>;

/** One entry of a list route's `items`. */
export type ItemOf<Route extends ApiRoute> =
  ResponseOf<Route> extends { items: (infer Item)[] } ? Item : never;
