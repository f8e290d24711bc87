import { registerRootComponent } from 'expo';

import { App } from './App';
import { deviceEnvironment } from './src/services/deviceEnvironment';

function ProductionApp() {
  return <App environment={deviceEnvironment} />;
}

registerRootComponent(ProductionApp);
