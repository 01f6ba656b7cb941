import { z } from 'zod';

/** One HTTP operation. The server's route, the app's client and the fake backend all derive from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Fastify syntax: "/sessions/:sessionId". */
  path: string;
  summary: string;
  /** An endpoint requires an access token unless this is true. */
  isPublic?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

export type EndpointMap = Record<string, Endpoint>;

type RequestPart = 'params' | 'query' | 'body';

/** Has one property for each of `params`, `query` and `body` that the endpoint declares. */
type RequestOf<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> };

export type UntypedRequest = Partial<Record<RequestPart, unknown>>;

export type ResponseOf<E extends Endpoint> = z.output<E['response']>;

/** The client of `Endpoints`: one method for each. */
export type ApiOf<Endpoints extends EndpointMap> = {
  [Name in keyof Endpoints]: keyof RequestOf<Endpoints[Name]> extends never
    ? () => Promise<ResponseOf<Endpoints[Name]>>
    : (request: RequestOf<Endpoints[Name]>) => Promise<ResponseOf<Endpoints[Name]>>;
};

type CallerOf<E extends Endpoint> = E extends { isPublic: true } ? unknown : { userId: string };

/** The implementation of `Endpoints`. A handler receives the validated request and the caller's `userId`. */
export type HandlersOf<Endpoints extends EndpointMap, Context = unknown> = {
  [Name in keyof Endpoints]: (
    request: RequestOf<Endpoints[Name]> & CallerOf<Endpoints[Name]> & Context,
  ) => ResponseOf<Endpoints[Name]> | Promise<ResponseOf<Endpoints[Name]>>;
};

export const emptyResponseSchema = z.object({});
