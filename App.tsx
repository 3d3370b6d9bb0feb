import type { ReactElement } from 'react';
import './src/i18n';
import { DeviceServicesContext } from './src/services/device/DeviceServicesContext';
import type { DeviceServices } from './src/services/device/types';

interface AppProps {
  services: DeviceServices;
}

export default function App({ services }: AppProps): ReactElement {
  return <DeviceServicesContext value={services} />;
}
