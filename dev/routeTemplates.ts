import { compile, match } from 'path-to-regexp';

/** Splits a route such as `GET /blogs/{id}` and converts its path to path-to-regexp's syntax. */
function parseRoute(route: string): { method: string; pathPattern: string } {
  const [method = '', template = ''] = route.split(' ');
  return { method, pathPattern: template.replace(/\{(\w+)\}/g, ':$1') };
}

/** Returns the path parameters if a request matches `route`. */
export function matchRoute(route: string, requestMethod: string, path: string): object | undefined {
  const { method, pathPattern } = parseRoute(route);
  const result = method === requestMethod.toUpperCase() && match(pathPattern)(path);
  return result ? result.params : undefined;
}

export function resolveRoute(route: string, params: object = {}): { method: string; url: string } {
  const { method, pathPattern } = parseRoute(route);
  return { method, url: compile<object>(pathPattern)(params) };
}
