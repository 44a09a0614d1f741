import type { components, paths } from './schema.generated.ts';

export type Schemas = components['schemas'];
export type Method = 'get' | 'post' | 'put' | 'delete';

/** The paths that have a route for `M`. */
export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Json<Part> = Part extends { content: { 'application/json': infer Value } } ? Value : never;
type Operation<M extends Method, P extends keyof paths> = NonNullable<paths[P][M]>;

export type Answer<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { responses: { 200: infer Ok } } ? Json<Ok> : never;

/** What a route takes: its path's parameters, its query and its body. */
export type Input<M extends Method, P extends keyof paths> = (Operation<M, P> extends { parameters: infer Given }
  ? Omit<Given, 'header' | 'cookie'>
  : never) &
  (Operation<M, P> extends { requestBody: infer Body }
    ? { body: [Json<Body>] extends [never] ? FormData : Json<Body> }
    : { body?: unknown });
