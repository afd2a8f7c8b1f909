import { buildUrl, type UrlParameters } from './build-url';
import type { OptionsArgument, RequestParameters, ResponseBody, Route } from './types';

/** A GET request whose response is cached as a snapshot. */
export interface Resource<Data = unknown> extends UrlParameters {
  readonly route: Route<'get'>;
  /** Identifies the resource and its snapshot. */
  readonly url: string;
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
  return { ...parameters, route, url: buildUrl(route, parameters) };
}
