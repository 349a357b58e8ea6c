import { useState, type FC } from 'react';
import { TEST_LOGINS } from '../../sample/logins';

export const LoginsSection: FC = () => {
  const [copied, setCopied] = useState<string>();
  const handleCopy = async (email: string): Promise<void> => {
    await navigator.clipboard.writeText(email);
    setCopied(email);
  };

  return (
    <section aria-label="Test logins">
      <h2>Test logins</h2>
      <p>Press an address to copy it. Its code arrives in the inbox.</p>
      <ul>
        {TEST_LOGINS.map(({ email, label }) => (
          <li key={email}>
            <button onClick={() => handleCopy(email)}>{email}</button>{' '}
            <small role="status">{copied === email && 'Copied'}</small>
            <p>{label}</p>
          </li>
        ))}
      </ul>
    </section>
  );
};
