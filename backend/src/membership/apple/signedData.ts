import {
  Environment,
  SignedDataVerifier,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { APP_ID } from '@remanso/core/model/products';
import { Refusal } from '../../http/Refusal';
import type { PurchaseSnapshot } from '../storeAdapter';
import { toAppleSnapshot } from './appleSnapshot';

// App Review makes Sandbox purchases against the production backend. For the
// Xcode and LocalTesting environments, SignedDataVerifier skips signature checks.
const TRUSTED_ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

type DecodeResult = Promise<PurchaseSnapshot | null>;

/** Both methods reject with `receipt_invalid` unless Apple signed the data for this app. */
interface SignedDataDecoder {
  decodeTransaction(item: LastTransactionsItem): DecodeResult;
  decodeNotification(signedPayload: string): DecodeResult;
}

const decodeItem = async (
  verifier: SignedDataVerifier,
  { signedTransactionInfo, signedRenewalInfo, status }: LastTransactionsItem,
): DecodeResult => {
  if (!signedTransactionInfo) {
    return null;
  }
  const transaction = await verifier.verifyAndDecodeTransaction(
    signedTransactionInfo,
  );
  const renewalInfo = signedRenewalInfo
    ? await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
    : undefined;
  return toAppleSnapshot(transaction, renewalInfo, status);
};

export const createSignedDataDecoder = (
  rootCertificate: Buffer,
  appId: number,
): SignedDataDecoder => {
  // An OCSP request can take 30 s, which exceeds the app's 15 s timeout.
  const enableOnlineChecks = false;
  const verifiers = TRUSTED_ENVIRONMENTS.map(
    environment =>
      new SignedDataVerifier(
        [rootCertificate],
        enableOnlineChecks,
        environment,
        APP_ID,
        appId,
      ),
  );
  const decodeWithAnyVerifier = (
    decode: (verifier: SignedDataVerifier) => DecodeResult,
  ): DecodeResult =>
    Promise.any(verifiers.map(decode)).catch(() => {
      throw new Refusal('receipt_invalid');
    });

  return {
    decodeTransaction: item =>
      decodeWithAnyVerifier(verifier => decodeItem(verifier, item)),
    decodeNotification: signedPayload =>
      decodeWithAnyVerifier(async verifier => {
        const { data = {} } =
          await verifier.verifyAndDecodeNotification(signedPayload);
        return decodeItem(verifier, data);
      }),
  };
};
