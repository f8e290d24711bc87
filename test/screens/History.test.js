import { screen } from '@testing-library/react-native';

import {
  launchApp,
  listHistoryLabels,
  openTab,
  performAccessibilityAction,
  pressButton,
  readStoredState,
  relaunchApp,
  spinWheel,
  swipeRow,
} from '../support/app';
import { buildHistory, buildRecord } from '../support/builders';
import { changeAppState, changeSystemSettings } from '../support/system';

async function openHistory(history) {
  const app = await launchApp({ storedData: { history } });
  await openTab('History');
  return app;
}

function listResults() {
  return listHistoryLabels().map((label) => label.split(',')[0]);
}

async function deleteSecondEntry() {
  swipeRow(screen.getAllByTestId('history-entry')[1]);
  await pressButton('Delete');
}

it('acceptance check 7: history cap keeps the newest 50', async () => {
  const { storage } = await launchApp({ storedData: { history: buildHistory(50) } });

  await spinWheel();
  await openTab('History');

  expect(screen.getByText('Your last 50 spins')).toBeOnTheScreen();
  expect(listResults()[0]).toBe('Lagoon');
  expect(readStoredState(storage, 'history').history.at(-1).optionLabel).toBe('Result 49');
});

it('acceptance check 8: swipe delete persists after a relaunch', async () => {
  const { storage } = await openHistory(buildHistory(3));

  await deleteSecondEntry();
  await relaunchApp(storage);
  await openTab('History');

  expect(listResults()).toEqual(['Result 1', 'Result 3']);
});

it('restores a deleted entry to its position on Undo', async () => {
  await openHistory(buildHistory(3));
  await deleteSecondEntry();

  await pressButton('Undo');

  expect(listResults()).toEqual(['Result 1', 'Result 2', 'Result 3']);
});

it('deletes an entry through its accessibility action', async () => {
  await openHistory(buildHistory(2));

  await performAccessibilityAction(screen.getAllByTestId('history-entry')[0], 'delete');

  expect(listResults()).toEqual(['Result 2']);
});

it.each([
  ['Clear all', 0],
  ['Cancel', 3],
])('after Clear all and then %s, has %d entries', async (buttonName, expectedCount) => {
  await openHistory(buildHistory(3));

  await pressButton('Clear all');
  await pressButton(buttonName);

  expect(listResults()).toHaveLength(expectedCount);
});

it('opens Spin from the empty state', async () => {
  await openHistory([]);

  await pressButton('Go to Spin');

  expect(screen.getByTestId('spin-wheel')).toBeOnTheScreen();
});

it.each([
  ['2027-01-08T05:00:00.000Z', 'Today'],
  ['2027-01-08T04:59:00.000Z', 'Yesterday'],
  ['2027-01-04T15:00:00.000Z', 'Monday, January 4'],
  ['2026-01-04T15:00:00.000Z', 'January 4, 2026'],
])('groups a spin of %s under %s', async (spunAt, expectedHeading) => {
  await openHistory([buildRecord({ spunAt })]);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it('moves Today to Yesterday when the app returns on the next day', async () => {
  await openHistory([buildRecord({ spunAt: '2027-01-08T14:00:00.000Z' })]);

  jest.setSystemTime(new Date('2027-01-09T14:00:00Z'));
  await changeAppState('active');

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

it.each([
  [false, /^3:30\sPM$/],
  [true, /^15:30$/],
])(
  'with the 24-hour clock set to %s, shows the time as %s',
  async (uses24hourClock, expectedTime) => {
    changeSystemSettings({ uses24hourClock });

    await openHistory([buildRecord({ spunAt: '2027-01-07T20:30:00.000Z' })]);

    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  },
);

it('marks only a watch spin with the watch icon', async () => {
  await openHistory([buildRecord({ source: 'watch' }), buildRecord()]);

  expect(screen.getAllByTestId('watch-icon', { includeHiddenElements: true })).toHaveLength(1);
});
