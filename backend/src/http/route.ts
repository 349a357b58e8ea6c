import type { Request, Response } from 'express';
import type { Caller } from '../auth/accessTokens';
import { parse, type Parser } from './parse';

/**
 * Who may call a route.
 * - `token`: a valid access token, checked without the database.
 * - `account`: the same, and its sign-in has not ended.
 * - `editor`: the editor key.
 */
export type Access = 'public' | 'token' | 'account' | 'editor';

type Call<A extends Access, Params, Query, Body> = {
  params: Params;
  query: Query;
  body: Body;
  req: Request;
  res: Response;
} & (A extends 'token' | 'account' ? Caller : unknown);

interface Signature<A extends Access, Params, Query, Body> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: A;
  params?: Parser<Params>;
  query?: Parser<Query>;
  /** Without it the body is left unread, for the handler to stream. */
  body?: Parser<Body>;
  /** How the body arrives, when it is not JSON. */
  bodyFormat?: 'form';
  /** The largest body, when it is not 100 kB. */
  bodyLimit?: string;
  /** The status of a reply with a body, when it is not 200. */
  status?: number;
}

interface Definition<A extends Access, Params, Query, Body> extends Signature<
  A,
  Params,
  Query,
  Body
> {
  /** Its result is sent as JSON, and nothing as 204, unless it replied itself. */
  handle(call: Call<A, Params, Query, Body>): unknown;
}

export interface Route extends Signature<Access, unknown, unknown, unknown> {
  run(req: Request, res: Response, caller: Caller | undefined): unknown;
}

/** Declares a route, whose handler gets its input validated and typed. */
export const route = <A extends Access, Params, Query, Body>({
  handle,
  ...signature
}: Definition<A, Params, Query, Body>): Route => ({
  ...signature,
  run: (req, res, caller) =>
    handle({
      params: signature.params && parse(signature.params, req.params),
      query: signature.query && parse(signature.query, req.query),
      body: signature.body && parse(signature.body, req.body ?? {}),
      req,
      res,
      ...caller,
    } as Call<A, Params, Query, Body>),
});
