import type { StatusResponse } from '@apple/app-store-server-library';
import { APP_ID } from '@remanso/core/model/products';
import axios from 'axios';
import { createSigner } from 'fast-jwt';
import {
  throwStoreUnavailable,
  type PurchaseSnapshot,
  type StoreAdapter,
} from '../storeAdapter';
import { createSignedDataDecoder } from './signedData';

interface AppStoreOptions {
  /** The App Store Server API's base URL, keyed by environment. */
  baseUrls: Record<string, string>;
  /** The only trust anchor for signed transactions and notifications. */
  rootCertificate: Buffer;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  timeoutMs: number;
}

export const createAppStore = (options: AppStoreOptions): StoreAdapter => {
  const { decodeTransaction, decodeNotification } = createSignedDataDecoder(
    options.rootCertificate,
    options.appId,
  );
  const signToken = createSigner({
    key: options.privateKey,
    algorithm: 'ES256',
    kid: options.keyId,
    iss: options.issuerId,
    aud: 'appstoreconnect-v1',
    expiresIn: '5m',
  });

  // Apple's AppStoreServerAPIClient has no timeout option.
  const fetchPurchase = async (
    purchaseId: string,
  ): Promise<PurchaseSnapshot | null> => {
    const [environment, transactionId] = purchaseId.split(':');
    const { data: statuses } = await axios
      .get<StatusResponse>(`/inApps/v1/subscriptions/${transactionId}`, {
        baseURL: options.baseUrls[environment!],
        headers: { Authorization: `Bearer ${signToken({ bid: APP_ID })}` },
        signal: AbortSignal.timeout(options.timeoutMs),
      })
      .catch(throwStoreUnavailable);
    const lastTransaction = statuses.data
      ?.flatMap(group => group.lastTransactions ?? [])
      .find(item => item.originalTransactionId === transactionId);
    return lastTransaction ? decodeTransaction(lastTransaction) : null;
  };

  /**
   * A receipt signed before a refund still has a valid signature, so the Server
   * API is queried too. If that request fails, the receipt is accepted and the
   * `refreshPurchase` job retries.
   */
  const verifyReceipt = async (
    receipt: string,
  ): Promise<PurchaseSnapshot | null> => {
    const submitted = await decodeTransaction({
      signedTransactionInfo: receipt,
    });
    if (!submitted) {
      return null;
    }
    const fetched = await fetchPurchase(submitted.purchaseId).catch(() => null);
    return fetched && fetched.period.startedAt >= submitted.period.startedAt
      ? fetched
      : submitted;
  };

  return { verifyReceipt, fetchPurchase, decodeNotification };
};
