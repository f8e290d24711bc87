import { registerRootComponent, requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { App } from './App';
import { deviceEnvironment } from './src/services/deviceEnvironment';
import { createMarketClient } from './src/services/marketClient';
import { createWearOsLink } from './src/services/watchLink';

const services = {
  environment: deviceEnvironment,
  // metro.config.js refuses to build without an HTTPS address.
  marketClient: createMarketClient(process.env.EXPO_PUBLIC_API_URL),
  // There is no Apple Watch app.
  watchLink:
    Platform.OS === 'android' ? createWearOsLink(requireNativeModule('WearLink'), 'phone') : null,
};

function ProductionApp() {
  return <App {...services} />;
}

registerRootComponent(ProductionApp);
