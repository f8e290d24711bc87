import { screen } from '@testing-library/react-native';

import { getButton, pressButton, pressTwice } from '../support/app';
import { buildContent, buildDistinctWheels, buildWheel } from '../support/builders';
import { readCustomWheels } from '../support/editor';
import {
  createMarket,
  launchOnMarket,
  listCardNames,
  listMarketRecords,
  pressAndWait,
  waitForResponse,
} from '../support/market';

let market;
beforeEach(() => {
  market = createMarket([{ ...buildContent('Movies', ['Comedy', 'Drama']), publisherId: 'other' }]);
});

async function openDetail({ storedData, switches = {} } = {}) {
  const app = await launchOnMarket(market, storedData);
  market.switches.setState(switches);
  await pressAndWait(/^Movies, /);
  return app;
}

it('shows the options before the server answers', async () => {
  await openDetail({ switches: { delayMs: 5000 } });

  expect(screen.getAllByTestId('market-option')[1]).toHaveTextContent('Drama#FF9F43');
});

it('shows the connection banner if the server does not answer', async () => {
  await openDetail({ switches: { errorKind: 'connection' } });

  expect(screen.getByText('Market needs a connection')).toBeOnTheScreen();
});

describe('Add to my wheels', () => {
  it('stores an unpublished copy', async () => {
    const { storage } = await openDetail();
    const [{ objectId, options }] = await listMarketRecords(market);

    await pressAndWait('Add to my wheels');

    expect(readCustomWheels(storage)).toMatchObject([
      { name: 'Movies', options, sourceMarketId: objectId, publishedMarketId: null },
    ]);
  });

  it('raises the add count on the card', async () => {
    await openDetail();

    await pressAndWait('Add to my wheels');
    await pressAndWait('Back');

    expect(getButton('Movies, 2 options, added 1 time')).toBeOnTheScreen();
  });

  it.each([
    ['is slow', { delayMs: 5000 }],
    ['fails', { errorKind: 'connection' }],
  ])('succeeds at once if the network %s', async (_description, switches) => {
    await openDetail({ switches });

    await pressAndWait('Add to my wheels');

    expect(screen.getByTestId('toast')).toHaveTextContent(/^Added to My Wheels/);
  });

  it('offers to spin the wheel', async () => {
    await openDetail();
    await pressAndWait('Add to my wheels');

    await pressButton('Spin it');

    expect(screen.getByTestId('spin-wheel')).toHaveAccessibleName('Movies wheel: Comedy, Drama');
  });

  it('adds one wheel on a double tap', async () => {
    const { storage } = await openDetail();

    await pressTwice(getButton('Add to my wheels'));
    await waitForResponse();

    expect(readCustomWheels(storage)).toHaveLength(1);
  });

  it('appends " (copy)" to a name that is taken', async () => {
    const { storage } = await openDetail({ storedData: { wheels: [buildWheel('Movies')] } });

    await pressAndWait('Add to my wheels');

    expect(readCustomWheels(storage)[0].name).toBe('Movies (copy)');
  });

  it('is refused at 100 wheels, and is not counted', async () => {
    await openDetail({ storedData: { wheels: buildDistinctWheels(99) } });

    await pressAndWait('Add to my wheels');

    expect(screen.getByTestId('toast')).toHaveTextContent('Wheel limit reached (100)');
    expect(await listMarketRecords(market)).toMatchObject([{ addCount: 0 }]);
  });
});

describe('a wheel that was removed', () => {
  beforeEach(async () => {
    await launchOnMarket(market);
    const [{ objectId }] = await listMarketRecords(market);
    await market.client.unpublishWheel('other', objectId);
    await pressAndWait(/^Movies, /);
  });

  it('says so', () => {
    expect(screen.getByText('This wheel was removed')).toBeOnTheScreen();
  });

  it('leaves the list', async () => {
    await pressAndWait('Back to Market');

    expect(listCardNames()).toEqual([]);
  });
});
