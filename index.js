import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/device/adapters/createNativeServices';
import { clearTemporaryFiles } from './src/services/device/adapters/temporaryFiles';

const services = createNativeServices();

function NativeApp() {
  return <App services={services} />;
}

void clearTemporaryFiles();
AppRegistry.registerComponent(appName, () => NativeApp);
