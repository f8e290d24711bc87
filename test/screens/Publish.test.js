import { screen } from '@testing-library/react-native';

import { advanceTime, getButton, launchApp, openTab, pressButton } from '../support/app';
import { buildWheel } from '../support/builders';
import { readCustomWheels, typeText } from '../support/editor';
import {
  createMarket,
  launchOnMarket,
  listCardNames,
  listMarketRecords,
  openMarketTab,
  pressAndWait,
} from '../support/market';

let market;
let storage;

beforeEach(async () => {
  market = createMarket([]);
  const storedData = { wheels: [buildWheel('Dinner')], settings: { publisherId: 'owner' } };
  ({ storage } = await launchApp({ marketClient: market.client, storedData }));
});

async function chooseMenuItem(itemName) {
  await openTab('My Wheels');
  await pressButton('Menu for Dinner');
  await pressButton(itemName);
}

async function publishDinner() {
  await chooseMenuItem('Publish');
  await pressAndWait('Publish');
}

async function editDinner() {
  await chooseMenuItem('Edit');
  typeText('Option 1', 'Ramen');
  await pressButton('Save');
}

it('acceptance check 10: publish and import gives a second device identical options', async () => {
  await publishDinner();
  screen.unmount();
  const secondDevice = await launchOnMarket(market);

  await pressAndWait(/^Dinner, /);
  await pressAndWait('Add to my wheels');

  expect(readCustomWheels(secondDevice.storage)[0].options).toMatchObject([
    { label: 'Pizza', colorHex: '#FF6B6B' },
    { label: 'Sushi', colorHex: '#FF9F43' },
    { label: 'Tacos', colorHex: '#FFD43B' },
  ]);
  expect(screen.getByText('3 options · Added 1 time')).toBeOnTheScreen();
});

describe('publishing', () => {
  it('first says that the wheel becomes public', async () => {
    await chooseMenuItem('Publish');

    expect(screen.getByText('This wheel becomes public')).toBeOnTheScreen();
    expect(await listMarketRecords(market)).toEqual([]);
  });

  it('marks the wheel as published', async () => {
    await publishDinner();

    expect(getButton('Dinner, 3 options, Published')).toBeOnTheScreen();
  });

  it('updates a Market list that was already loaded', async () => {
    await openMarketTab();

    await publishDinner();
    await openMarketTab();

    expect(listCardNames()).toEqual(['Dinner']);
  });

  it.each([
    ['contentRejected', 'Please change the wheel name or labels'],
    ['publishLimit', 'You can publish up to 20 wheels. Unpublish one first.'],
    ['rateLimit', 'Too many changes at once. Try again in a minute.'],
    ['connection', 'Market needs a connection'],
  ])('explains the error %s', async (errorKind, expectedMessage) => {
    market.switches.setState({ errorKind });

    await publishDinner();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('leaves one record after a timeout and Retry', async () => {
    market.switches.setState({ isTimingOut: true });
    await publishDinner();
    await advanceTime(10_000);
    market.switches.setState({ isTimingOut: false });

    await pressAndWait('Retry');

    const [{ publishedMarketId }] = readCustomWheels(storage);
    expect(await listMarketRecords(market)).toMatchObject([{ objectId: publishedMarketId }]);
  });

  it('finishes after its sheet was closed, without closing a later sheet', async () => {
    market.switches.setState({ delayMs: 2000 });
    await publishDinner();
    await pressButton('Close');
    await chooseMenuItem('Delete');

    await advanceTime(2500);

    expect(screen.getByTestId('toast')).toHaveTextContent('Published to the Market');
    expect(getButton('Delete wheel')).toBeOnTheScreen();
  });
});

describe('a published wheel', () => {
  beforeEach(publishDinner);

  it('offers no update until it is edited', async () => {
    await pressButton('Menu for Dinner');

    expect(screen.queryByText('Update in Market')).toBeNull();
  });

  it('keeps its record and add count through an update', async () => {
    const [{ objectId }] = await listMarketRecords(market);
    await market.client.incrementAddCount('other', objectId);
    await editDinner();

    await chooseMenuItem('Update in Market');
    await pressAndWait('Update');

    expect(await listMarketRecords(market)).toMatchObject([
      { objectId, addCount: 1, options: [{ label: 'Ramen' }, {}, {}] },
    ]);
  });

  it('is published anew by an update if its record is gone', async () => {
    await market.client.unpublishWheel('owner', readCustomWheels(storage)[0].publishedMarketId);
    await editDinner();

    await chooseMenuItem('Update in Market');
    await pressAndWait('Update');

    const [{ publishedMarketId }] = readCustomWheels(storage);
    expect(await listMarketRecords(market)).toMatchObject([{ objectId: publishedMarketId }]);
  });

  it('leaves the Market list when it is unpublished from My Wheels', async () => {
    await openMarketTab();

    await chooseMenuItem('Unpublish');
    await pressAndWait('Unpublish');
    await openMarketTab();

    expect(screen.getByText('No wheels found')).toBeOnTheScreen();
  });

  it('loses its badge when it is unpublished from Market Detail', async () => {
    await openMarketTab();
    await pressAndWait(/^Dinner, .*yours$/);

    await pressButton('Unpublish');
    await pressAndWait('Unpublish');
    await openTab('My Wheels');

    expect(getButton('Dinner, 3 options')).toBeOnTheScreen();
  });

  it('stays published if unpublishing fails', async () => {
    market.switches.setState({ errorKind: 'connection' });

    await chooseMenuItem('Unpublish');
    await pressAndWait('Unpublish');
    await pressButton('Cancel');

    expect(getButton('Dinner, 3 options, Published')).toBeOnTheScreen();
  });

  it('has a duplicate that is not published', async () => {
    await chooseMenuItem('Duplicate');

    expect(getButton('Dinner (copy), 3 options')).toBeOnTheScreen();
  });

  it('says before deletion that it stays in the Market', async () => {
    await chooseMenuItem('Delete');

    expect(screen.getByText(/stays in the Market/)).toBeOnTheScreen();
  });

  it('can be unpublished after it is deleted', async () => {
    await chooseMenuItem('Delete');
    await pressButton('Delete wheel');
    await openMarketTab();
    await pressAndWait(/^Dinner, /);

    await pressButton('Unpublish');
    await pressAndWait('Unpublish');

    expect(await listMarketRecords(market)).toEqual([]);
  });
});
