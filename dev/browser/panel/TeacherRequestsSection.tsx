import type { TeacherRequest } from '@remanso/core/model/teaching';
import type { Decision } from '@remanso/core/validation/teaching';
import axios from 'axios';
import type { FC } from 'react';
import { usePolled } from './usePolled';

const REQUESTS_URL = '/api/dev/teacher-requests';

const DECISIONS: Record<string, Decision> = {
  Verify: { status: 'verified' },
  Decline: {
    status: 'declined',
    reason: 'We could not find you with that school or registry.',
  },
};

const fetchPendingRequests = async (): Promise<TeacherRequest[]> =>
  (await axios.get(REQUESTS_URL)).data.items;

export const TeacherRequestsSection: FC = () => {
  const requests = usePolled(fetchPendingRequests) ?? [];
  return (
    <section aria-label="Teacher requests">
      <h2>Teacher requests</h2>
      {requests.length === 0 && (
        <p>Ask for teacher status in Settings, then decide it here.</p>
      )}
      <ul>
        {requests.map(({ id, email, school, registryNumber }) => (
          <li key={id}>
            <strong>{email}</strong>
            <p>
              {school} {registryNumber}
            </p>
            <div className="buttons">
              {Object.entries(DECISIONS).map(([label, decision]) => (
                <button
                  key={label}
                  onClick={() => axios.put(`${REQUESTS_URL}/${id}`, decision)}
                >
                  {label}
                </button>
              ))}
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
};
