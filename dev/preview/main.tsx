/** The preview's entry point: renders the app with stand-ins for the phone's services. */
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { saveSessionToken } from '../../src/sync/sessionStore';
import { standInServices } from '../standIns';

async function startPreview(): Promise<void> {
  const token = new URLSearchParams(location.search).get('token');
  if (token) {
    await saveSessionToken(standInServices, token);
    history.replaceState(null, '', location.pathname);
  }
  createRoot(document.getElementById('root')!).render(
    <App services={standInServices} />,
  );
}

void startPreview();
