import type { components, paths } from './schema.generated';

/** The API's named schemas. Example: `Schemas['Exam']`. */
export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** A method and path of the OpenAPI file. Example: `GET /exams/{id}`. */
export type Endpoint = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends object ? `${Uppercase<Name>} ${Path}` : never;
  }[Method];
}[keyof paths];

type Operation<E extends Endpoint> = E extends `${infer Name} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<Name> & Method]
  : never;

type RequestParameters<E extends Endpoint> =
  Operation<E> extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : never;

export type RequestBody<E extends Endpoint> =
  Operation<E> extends { requestBody: { content: infer Content } }
    ? Content extends { 'application/json': infer Json }
      ? Json
      : FormData
    : undefined;

/** The `path`, `query` and `body` of a request, as far as the endpoint has them. */
export type RequestInput<E extends Endpoint> = RequestParameters<E> &
  (RequestBody<E> extends undefined ? { body?: never } : { body: RequestBody<E> });

export type ResponseBody<E extends Endpoint> =
  Operation<E> extends { responses: infer Responses }
    ? Responses[keyof Responses & number] extends { content: infer Content }
      ? Content[keyof Content]
      : void
    : never;
