import { screen } from '@testing-library/react-native';

import {
  getButton,
  launchApp,
  openTab,
  performAccessibilityAction,
  pressButton,
  pressSpin,
  swipeRow,
  waitForLanding,
} from '../support/app';
import { buildDistinctWheels, buildWheel } from '../support/builders';

async function openMyWheels(wheels = [buildWheel()]) {
  await launchApp({ storedData: { wheels } });
  await openTab('My Wheels');
}

describe('the menu', () => {
  beforeEach(async () => {
    await openMyWheels();
    await pressButton('Menu for Dinner');
  });

  it('opens the editor', async () => {
    await pressButton('Edit');

    expect(screen.getByLabelText('Wheel name')).toHaveDisplayValue('Dinner');
  });

  it('duplicates a wheel', async () => {
    await pressButton('Duplicate');

    expect(getButton('Dinner (copy), 3 options')).toBeOnTheScreen();
  });

  it('sets the current wheel', async () => {
    await pressButton('Set current');

    expect(getButton('Dinner, 3 options, Current')).toBeOnTheScreen();
  });

  it.each([
    ['Delete wheel', '1 wheel'],
    ['Cancel', '2 wheels'],
  ])('after Delete and then %s, leaves %s', async (buttonName, expectedSubtitle) => {
    await pressButton('Delete');

    await pressButton(buttonName);

    expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
  });
});

it('asks before deleting a swiped wheel', async () => {
  await openMyWheels();
  swipeRow(getButton('Dinner, 3 options'));

  await pressButton('Delete');

  expect(screen.getByText('Delete “Dinner”?')).toBeOnTheScreen();
});

it('says that deleting the built-in wheel recreates it', async () => {
  await openMyWheels();

  await performAccessibilityAction(getButton(/^Lucky Color, 8 options/), 'delete');

  expect(screen.getByText(/A fresh Lucky Color wheel will take its place/)).toBeOnTheScreen();
});

describe('with 100 wheels', () => {
  beforeEach(() => openMyWheels(buildDistinctWheels(99)));

  it('refuses a new wheel', async () => {
    await pressButton('New wheel');

    expect(screen.getByTestId('toast')).toHaveTextContent('Wheel limit reached (100)');
  });

  it('refuses a duplicate', async () => {
    await pressButton('Menu for Wheel 1');

    await pressButton('Duplicate');

    expect(screen.getByTestId('toast')).toHaveTextContent('Wheel limit reached (100)');
  });

  it('mounts only the first rows', () => {
    expect(screen.getAllByTestId('wheel-row')).toHaveLength(8);
  });
});

describe('the switcher', () => {
  beforeEach(async () => {
    await launchApp({ storedData: { wheels: [buildWheel()] } });
    await pressButton('Lucky Color, switch wheel');
  });

  it('puts the chosen wheel on Spin', async () => {
    await pressButton('Dinner, 3 options');

    expect(screen.getByTestId('spin-wheel')).toHaveAccessibleName(
      'Dinner wheel: Pizza, Sushi, Tacos',
    );
  });

  it('opens a blank editor', async () => {
    await pressButton('New wheel');

    expect(screen.getByLabelText('Wheel name')).toHaveDisplayValue('');
  });
});

describe('during a spin', () => {
  beforeEach(async () => {
    await launchApp({ storedData: { wheels: [buildWheel()] } });
    await pressSpin();
  });

  it('says why the switcher does not open', async () => {
    await pressButton('Lucky Color, switch wheel');

    expect(screen.getByTestId('toast')).toHaveTextContent('Wait for the spin to finish');
  });

  it('removes that message at the landing', async () => {
    await pressButton('Lucky Color, switch wheel');

    await waitForLanding();

    expect(screen.queryByTestId('toast')).toBeNull();
  });

  it('says why the editor does not open', async () => {
    await openTab('My Wheels');

    await pressButton('Dinner, 3 options');

    expect(screen.getByTestId('toast')).toHaveTextContent('Wait for the spin to finish');
  });

  it.each(['Edit', 'Set current', 'Delete'])('disables %s until the landing', async (itemName) => {
    await openTab('My Wheels');
    await pressButton('Menu for Dinner');
    expect(getButton(itemName)).toBeDisabled();

    await waitForLanding();

    expect(getButton(itemName)).toBeEnabled();
  });
});
