// Drives the whole phone app as a user does.
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { StyleSheet } from 'react-native';

import { buildStoredTexts } from './builders';
import { createMockStorage, createTestEnvironment } from './environment';
import { App } from '../../App';

/** Advances timers and animations, then settles the promises that they started. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Launches the app. `storedData` is the argument of buildStoredTexts; without it or `storage`,
 * the install is fresh. `sibling` is an element to render beside the app. The returned `onCommit`
 * is called for each React commit.
 */
export async function launchApp({
  storedData,
  storage,
  random = () => 0.5,
  sibling,
  ...services
} = {}) {
  const environment = createTestEnvironment({
    storage: storage ?? createMockStorage(storedData && buildStoredTexts(storedData)),
    random,
  });
  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App environment={environment} {...services} />
      {sibling}
    </Profiler>,
  );
  await advanceTime(0);
  layOutWheelArea();
  await advanceTime(0);
  return { storage: environment.storage, onCommit };
}

/** Reports a layout that gives the wheel a radius of 150, since Jest computes no layout. */
function layOutWheelArea() {
  const layout = { x: 0, y: 0, width: 332, height: 500 };
  for (const area of screen.queryAllByTestId('wheel-area')) {
    fireEvent(area, 'layout', { nativeEvent: { layout } });
  }
}

export async function relaunchApp(storage, services) {
  await advanceTime(0);
  screen.unmount();
  return launchApp({ storage, ...services });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
}

export async function pressButton(name) {
  await pressElement(getButton(name));
}

export async function openTab(title) {
  await pressElement(within(screen.getByTestId('tab-bar')).getByLabelText(title));
}

export async function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

/** Waits for a spin of the default duration, 4 s. */
export async function waitForLanding() {
  await advanceTime(4100);
}

export async function pressSpin() {
  await pressElement(screen.getByTestId('spin-button'));
}

export async function spinWheel() {
  await pressSpin();
  await waitForLanding();
}

export function getStyle(element) {
  return StyleSheet.flatten(element.props.style);
}

export function listHistoryLabels() {
  return screen.queryAllByTestId('history-entry').map((entry) => entry.props['aria-label']);
}

export function readStoredState(storage, documentName) {
  return JSON.parse(storage.textsByKey[`huespin:${documentName}`]).state;
}

/** Reports a finished swipe on the row that holds `element`. The Chromium tests drag for real. */
export function swipeRow(element) {
  fireEvent(element, 'swipeableWillOpen');
}

/** Presses twice before React can re-render, as the fastest double tap does. */
export async function pressTwice(element) {
  await act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await advanceTime(0);
}
