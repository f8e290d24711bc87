// Drives the app against the in-memory market.
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { advanceTime, launchApp, openTab, pressButton } from './app';
import { buildContent } from './builders';
import { createFakeMarket } from '../../dev/fakeMarket';

export function createMarket(wheels = [buildContent('Movies'), buildContent('Café')]) {
  return createFakeMarket({ wheels, createId: randomUUID });
}

/** Lets an undelayed response reach the screen. */
export async function waitForResponse() {
  await advanceTime(10);
}

export async function pressAndWait(buttonName) {
  await pressButton(buttonName);
  await waitForResponse();
}

export async function openMarketTab() {
  await openTab('Market');
  await waitForResponse();
}

export async function launchOnMarket(market, storedData) {
  const app = await launchApp({ marketClient: market.client, storedData });
  await openMarketTab();
  return app;
}

export function listCardNames() {
  return screen.queryAllByTestId('market-card-name').map((name) => name.props.children);
}

export async function listMarketRecords(market) {
  return (await market.client.listWheels(randomUUID())).items;
}
