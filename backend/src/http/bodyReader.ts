import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { Route } from './route';

const DEFAULT_BODY_LIMIT = '100kb';

/** The server's `requestTimeout` is hours long, for editors' uploads. */
const BODY_TIMEOUT_MS = 20_000;

/** Returns a function that parses the body of a request to `route` into `req.body`. */
export const createBodyReader = ({
  access,
  bodyFormat,
  bodyLimit = DEFAULT_BODY_LIMIT,
}: Route): ((req: Request, res: Response) => Promise<void>) => {
  const createParser =
    bodyFormat === 'form' ? express.urlencoded : express.json;
  const parseBody = promisify(createParser({ limit: bodyLimit }));
  if (access === 'editor') {
    return parseBody;
  }
  return (req, res) => {
    const timer = setTimeout(() => req.destroy(), BODY_TIMEOUT_MS);
    return parseBody(req, res).finally(() => clearTimeout(timer));
  };
};
