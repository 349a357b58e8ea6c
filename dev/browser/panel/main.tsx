import { createRoot } from 'react-dom/client';
import { InboxSection } from './InboxSection';
import { LoginsSection } from './LoginsSection';
import { MembershipSection } from './MembershipSection';
import { RemindersSection } from './RemindersSection';
import { TeacherRequestsSection } from './TeacherRequestsSection';

createRoot(document.getElementById('panel')!).render(
  <>
    <h1>Dev panel</h1>
    <InboxSection />
    <LoginsSection />
    <MembershipSection />
    <TeacherRequestsSection />
    <RemindersSection />
  </>,
);
