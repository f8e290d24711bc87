import { App } from '../App';
import { deviceEnvironment } from '../src/services/deviceEnvironment';

export function DevApp() {
  return <App environment={deviceEnvironment} />;
}
