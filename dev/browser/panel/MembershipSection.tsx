import {
  MEMBERSHIP_STATUSES,
  PLANS,
  type Entitlement,
} from '@remanso/core/model/membership';
import axios from 'axios';
import { decodeJwt } from 'jose';
import { useState, type FC, type ReactNode } from 'react';
import {
  PURCHASE_OUTCOMES,
  type PurchaseOutcome,
  type StoreAccount,
} from '../../backend/localStoreModel';
import { localVault } from '../device/localVault';
import { broadcastStoreChange } from '../device/storeChanges';
import { usePolled } from './usePolled';

const ACCOUNTS_URL = '/api/dev/store/accounts';

const fetchStoreAccount = async (): Promise<StoreAccount | null> => {
  const tokens = await localVault.read();
  const userId = tokens && decodeJwt(tokens.accessToken).sub;
  return userId ? (await axios.get(`${ACCOUNTS_URL}/${userId}`)).data : null;
};

interface OptionGroupProps<T> {
  label: string;
  values: readonly T[];
  selected: T | null;
  onSelect: (value: T) => void;
}

const OptionGroup = <T extends string>({
  label,
  values,
  selected,
  onSelect,
}: OptionGroupProps<T>): ReactNode => (
  <>
    <small>{label}</small>
    <div role="group" aria-label={label} className="buttons">
      {values.map(value => (
        <button
          key={value}
          aria-pressed={value === selected}
          onClick={() => onSelect(value)}
        >
          {value}
        </button>
      ))}
    </div>
  </>
);

const MembershipControls: FC<StoreAccount> = ({
  email,
  entitlement,
  nextOutcome,
}) => {
  const [message, setMessage] = useState('Your card was declined.');

  const setMembership = async (change: Partial<Entitlement>): Promise<void> => {
    // The polled `entitlement` prop can be up to 1 s stale.
    const { status, plan } = (await fetchStoreAccount())!.entitlement;
    await axios.put('/api/dev/membership', {
      email,
      status: status === 'none' ? 'active' : status,
      plan,
      ...change,
    });
    broadcastStoreChange();
  };
  const setNextOutcome = (outcome: PurchaseOutcome): Promise<void> =>
    axios.put(`${ACCOUNTS_URL}/${entitlement.userId}/next-outcome`, outcome);

  return (
    <>
      <OptionGroup
        label={`Status of ${email}`}
        values={MEMBERSHIP_STATUSES}
        selected={entitlement.status}
        onSelect={status => setMembership({ status })}
      />
      <OptionGroup
        label="Plan"
        values={PLANS}
        selected={entitlement.plan}
        onSelect={plan => setMembership({ plan })}
      />
      <OptionGroup
        label="Outcome of the next purchase"
        values={PURCHASE_OUTCOMES}
        selected={nextOutcome.kind}
        onSelect={kind => setNextOutcome({ kind, message })}
      />
      {nextOutcome.kind === 'refused' && (
        <input
          aria-label="Refusal message"
          value={message}
          maxLength={300}
          onChange={({ target }) => {
            setMessage(target.value);
            setNextOutcome({ kind: 'refused', message: target.value });
          }}
        />
      )}
    </>
  );
};

export const MembershipSection: FC = () => {
  const account = usePolled(fetchStoreAccount);
  return (
    <section aria-label="Membership">
      <h2>Membership</h2>
      {account ? (
        <MembershipControls {...account} />
      ) : (
        <p>
          Sign in to set the membership and the outcome of the next purchase.
        </p>
      )}
    </section>
  );
};
