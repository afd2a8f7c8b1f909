import { buildUrl, type UrlParameters } from './build-url';
import type { OptionsArgument, RequestParameters, ResponseBody, Route } from './types';

/** A GET request whose response is cached as a snapshot. */
export interface Resource<Data = unknown> extends UrlParameters {
  readonly route: Route<'get'>;
  readonly url: string;
  /** Identifies the snapshot: the URL without the parameters that carry the current date. */
  readonly key: string;
  /** Keeps the snapshot in memory only, for results that have no use offline. */
  readonly isTransient?: boolean;
  /** Never set; it carries the response type. */
  readonly dataType?: Data;
}

export function createResource<R extends Route<'get'>>(
  route: R,
  ...[options]: OptionsArgument<RequestParameters<'get', R> & Pick<Resource, 'isTransient'>>
): Resource<ResponseBody<'get', R>> {
  // TypeScript cannot resolve `RequestParameters` for a generic route.
  const parameters = (options ?? {}) as UrlParameters;
  // With the date in the key, a list cached yesterday would be missing offline today.
  const { today, dayStart, ...keyQuery } = parameters.query ?? {};
  const key = buildUrl(route, { path: parameters.path, query: keyQuery });
  return { ...parameters, route, key, url: buildUrl(route, parameters) };
}
