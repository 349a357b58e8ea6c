import { resolve } from 'node:path';
import type { Response } from 'express';
import { Refusal } from '../http/Refusal';

type SendError = NodeJS.ErrnoException & { status?: number };

/** The statuses of a range or a condition that the file cannot meet. */
const UNMET = [412, 416];

/** Sends a file of `folder`, or the part of it that a Range header asks for. */
export const sendFile = async (
  res: Response,
  folder: string,
  file: string,
  cacheControl: string,
): Promise<void> => {
  res.set('Access-Control-Allow-Origin', '*');
  const error = await new Promise<SendError | undefined>(done =>
    res.sendFile(
      file,
      { root: resolve(folder), headers: { 'Cache-Control': cacheControl } },
      done,
    ),
  );
  // Players drop a request each time they seek.
  if (!error || error.code === 'ECONNABORTED' || error.syscall === 'write') {
    return;
  }
  const { status = 500 } = error;
  if (UNMET.includes(status)) {
    res.status(status).end();
    return;
  }
  throw status < 500 || error.code === 'EISDIR'
    ? new Refusal('not_found')
    : error;
};
