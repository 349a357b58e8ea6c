import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { browserDevice } from './device/browserDevice';
import { quietMediaRejections } from './device/quietMedia';

quietMediaRejections();
createRoot(document.getElementById('app')!).render(
  <App device={browserDevice} />,
);
