import { createRoot } from 'react-dom/client';
import { InboxSection } from './InboxSection';

createRoot(document.getElementById('panel')!).render(
  <>
    <h1>Dev panel</h1>
    <InboxSection />
  </>,
);
