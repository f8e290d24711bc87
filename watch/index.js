import { registerRootComponent, requireNativeModule } from 'expo';
import { useWindowDimensions } from 'react-native';

import { createWearOsCrown } from './crown';
import { WatchApp } from './WatchApp';
import { deviceEnvironment } from '../src/services/deviceEnvironment';
import { createWearOsLink } from '../src/services/watchLink';

const wearLinkModule = requireNativeModule('WearLink');
const services = {
  environment: deviceEnvironment,
  watchLink: createWearOsLink(wearLinkModule, 'watch'),
  crown: createWearOsCrown(wearLinkModule),
};

function ProductionWatchApp() {
  const { width, height } = useWindowDimensions();
  return <WatchApp {...services} screenSize={Math.min(width, height)} />;
}

registerRootComponent(ProductionWatchApp);
