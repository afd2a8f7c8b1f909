import type { components, paths } from './schema';

/** The API's records by name, such as `Schemas['Meeting']`. */
export type Schemas = components['schemas'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that support method `M`, such as `/tasks/{taskId}`. */
export type Route<M extends Method> = {
  [R in keyof paths]: paths[R][M] extends { responses: unknown } ? R : never;
}[keyof paths];

type Operation<M extends Method, R extends Route<M>> = paths[R][M];

type Content<Body> = Body extends { content: infer ByMediaType }
  ? ByMediaType[keyof ByMediaType]
  : undefined;

/** The body of the operation's 2xx response; undefined when it has none. */
export type ResponseBody<M extends Method, R extends Route<M>> =
  Operation<M, R> extends { responses: infer ByStatus }
    ? Content<ByStatus[keyof ByStatus & (200 | 201 | 202 | 204)]>
    : never;

type BodyParameter<O> = O extends { requestBody: { content: { 'application/json': infer Body } } }
  ? { body: Body }
  : O extends { requestBody: { content: { 'multipart/form-data': unknown } } }
    ? { body: FormData }
    : { body?: never };

/** The operation's `path` parameters, `query` and `body`. */
export type RequestParameters<M extends Method, R extends Route<M>> =
  Operation<M, R> extends { parameters: infer P }
    ? Pick<P, keyof P & ('path' | 'query')> & BodyParameter<Operation<M, R>>
    : never;

/** An argument list with one object, which may be omitted when it has no required property. */
export type OptionsArgument<Options> = object extends Options
  ? [options?: Options]
  : [options: Options];

/** The response of every list route. */
export interface Page<Item> {
  readonly items: readonly Item[];
  readonly nextCursor: string | null;
}
