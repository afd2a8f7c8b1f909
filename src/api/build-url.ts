export interface UrlParameters {
  readonly path?: Readonly<Record<string, unknown>>;
  readonly query?: Readonly<Record<string, unknown>>;
}

const PATH_PARAMETER = /\{(\w+)\}/g;

/**
 * Returns a URL relative to the API root. Null and undefined query values are omitted and the rest
 * are sorted by name, so equal parameters give an equal URL.
 */
export function buildUrl(route: string, { path = {}, query = {} }: UrlParameters): string {
  const pathname = route.replace(PATH_PARAMETER, (_, name: string) =>
    encodeURIComponent(String(path[name])),
  );
  const pairs = Object.keys(query)
    .sort()
    .flatMap((name) =>
      [query[name] ?? []].flat().map((value): [string, string] => [name, String(value)]),
    );
  return pairs.length > 0 ? `${pathname}?${new URLSearchParams(pairs).toString()}` : pathname;
}
