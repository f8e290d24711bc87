// Drives the Wheel Editor.
import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, openTab, pressButton, readStoredState } from './app';
import { buildWheel } from './builders';

export async function openNewWheel() {
  const app = await launchApp();
  await openTab('My Wheels');
  await pressButton('New wheel');
  return app;
}

/** Opens the editor on "Dinner", the current wheel. */
export async function openEditor(wheel = buildWheel('Dinner', ['A', 'B', 'C'])) {
  const app = await launchApp({
    storedData: { wheels: [wheel], settings: { currentWheelId: wheel.id } },
  });
  await openTab('My Wheels');
  await pressButton(/^Dinner, /);
  return app;
}

export function typeText(fieldName, text) {
  fireEvent.changeText(screen.getByLabelText(fieldName), text);
}

export function listLabels() {
  return screen.getAllByLabelText(/^Option \d+$/).map((input) => input.props.value);
}

export function readCustomWheels(storage) {
  return readStoredState(storage, 'wheels').wheels.filter((wheel) => !wheel.isBuiltIn);
}
