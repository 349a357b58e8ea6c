import { createHmac } from 'node:crypto';

/** One key a purpose, so that nothing signed for one use is valid for another. */
export const keyFor = (secret: string, purpose: string): Buffer =>
  createHmac('sha256', secret).update(purpose).digest();
