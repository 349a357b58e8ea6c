import { createHmac } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

/** One key a purpose, so that nothing signed for one use is valid for another. */
export const keyFor = (secret: string, purpose: string): Buffer =>
  createHmac('sha256', secret).update(purpose).digest();

/** A keyed hash, which tells nothing to someone who has only the database. */
export const fingerprint = (secret: string, ...parts: string[]): string =>
  createHmac('sha256', keyFor(secret, 'fingerprint'))
    .update(JSON.stringify(parts))
    .digest('base64url');

export const seal = (secret: string, text: string): Promise<string> =>
  new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyFor(secret, 'seal'));

export const unseal = async (
  secret: string,
  sealed: string,
): Promise<string> => {
  const { plaintext } = await compactDecrypt(sealed, keyFor(secret, 'seal'));
  return Buffer.from(plaintext).toString();
};
