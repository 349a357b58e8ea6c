import axios from 'axios';
import type { FC } from 'react';
import { usePolled } from './usePolled';

interface Letter {
  to: string;
  subject: string;
  text: string;
}

const readLetters = async (): Promise<Letter[]> =>
  (await axios.get('/api/dev/inbox')).data.items;

export const InboxSection: FC = () => {
  const letters = usePolled(readLetters) ?? [];
  return (
    <section aria-label="Inbox">
      <h2>Inbox</h2>
      {letters.length === 0 && (
        <p>Sign in with any address, and its code arrives here.</p>
      )}
      <ul>
        {letters.map(({ to, subject, text }, index) => (
          <li key={letters.length - index}>
            <details>
              <summary>
                <strong>{subject}</strong>
                <p>{to}</p>
              </summary>
              <pre>{text}</pre>
            </details>
          </li>
        ))}
      </ul>
    </section>
  );
};
