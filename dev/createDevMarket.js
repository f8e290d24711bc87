import { Platform, TurboModuleRegistry } from 'react-native';

import { createFakeMarket } from './fakeMarket';
import sampleWheels from './sampleWheels.json';
import { deviceEnvironment } from '../src/services/deviceEnvironment';
import { createMarketClient } from '../src/services/marketClient';

const DEFAULT_SERVER_PORT = '5050';

/** Returns the address that the app was loaded from. Its host also runs the market server. */
function getBundleUrl() {
  if (Platform.OS === 'web') return new URL(globalThis.location.href);
  return new URL(TurboModuleRegistry.getEnforcing('SourceCode').getConstants().scriptURL);
}

/**
 * Returns `{ client, switches }`; only the stand-in has switches. The target is 'fake' or the
 * server's port. start.mjs sets it, and `?market=` overrides it in a browser.
 */
export function createDevMarket() {
  const { hostname, searchParams } = getBundleUrl();
  const target =
    searchParams.get('market') ?? process.env.EXPO_PUBLIC_DEV_MARKET ?? DEFAULT_SERVER_PORT;
  if (target === 'fake') {
    return createFakeMarket({ wheels: sampleWheels, createId: deviceEnvironment.createId });
  }
  return { client: createMarketClient(`http://${hostname}:${Number(target)}`) };
}
