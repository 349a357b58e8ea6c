import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { browserDevice } from './device/browserDevice';

createRoot(document.getElementById('app')!).render(
  <App device={browserDevice} />,
);
