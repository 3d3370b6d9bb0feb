import { createRoot } from 'react-dom/client';
import App from '../../App';
import type { ApiSettings } from '../../src/services/device/types';
import { createFakeApi } from '../fakeApi';
import './preview.css';
import { createBrowserServices } from './services';

function createApiSettings(): ApiSettings {
  if (import.meta.env.MODE !== 'fake') {
    return { baseUrl: '/api' };
  }
  const fakeApi = createFakeApi();
  // Lets the browser console call `fakeApi.setBehavior`.
  Object.assign(window, { fakeApi });
  return fakeApi.settings;
}

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with the id "root"');
}
createRoot(rootElement).render(<App services={createBrowserServices(createApiSettings())} />);
