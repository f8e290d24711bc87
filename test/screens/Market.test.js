import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, getButton, launchApp, openTab, spinWheel } from '../support/app';
import { buildContent, buildDistinctWheels } from '../support/builders';
import { typeText } from '../support/editor';
import {
  createMarket,
  launchOnMarket,
  listCardNames,
  openMarketTab,
  pressAndWait,
  waitForResponse,
} from '../support/market';

const BANNER_TEXT = 'Market needs a connection';

const getList = () => screen.getByTestId('market-list');

async function searchFor(text) {
  typeText('Search wheels', text);
  await advanceTime(300);
  await waitForResponse();
}

async function reachListEnd() {
  fireEvent(getList(), 'endReached');
  await waitForResponse();
}

async function pullToRefresh() {
  await act(() => getList().props.refreshControl.props.onRefresh());
  await waitForResponse();
}

async function launchOffline() {
  const market = createMarket();
  market.switches.setState({ errorKind: 'connection' });
  await launchOnMarket(market);
  return market;
}

it('makes no request until Market opens', async () => {
  const { client } = createMarket();
  const operations = Object.keys(client).map((name) => jest.spyOn(client, name));
  await launchApp({ marketClient: client });

  await spinWheel();
  await openTab('My Wheels');

  expect(operations.flatMap((operation) => operation.mock.calls)).toEqual([]);
});

it('shows a skeleton while it loads', async () => {
  const market = createMarket();
  market.switches.setState({ delayMs: 1000 });

  await launchOnMarket(market);

  expect(screen.getByLabelText('Loading wheels')).toBeOnTheScreen();
});

it('shows a wheel’s name, option count and add count', async () => {
  await launchOnMarket(createMarket([{ ...buildContent('Movies'), addCount: 1204 }]));

  expect(getButton('Movies, 3 options, added 1,204 times')).toHaveTextContent(/1\.2K$/);
});

it('sorts by Most added', async () => {
  await launchOnMarket(
    createMarket([buildContent('New'), { ...buildContent('Hit'), addCount: 9 }]),
  );

  await pressAndWait('Most added');

  expect(listCardNames()).toEqual(['Hit', 'New']);
});

describe('search', () => {
  it('sends one normalized query after a pause in typing', async () => {
    const market = createMarket();
    await launchOnMarket(market);
    const listWheels = jest.spyOn(market.client, 'listWheels');

    typeText('Search wheels', 'ca');
    await advanceTime(200);
    await searchFor(' cafe\n');

    expect(listWheels.mock.calls.map(([, { query }]) => query)).toEqual(['cafe']);
  });

  it('says when nothing matches', async () => {
    await launchOnMarket(createMarket());

    await searchFor('zeppelin');

    expect(screen.getByText('No wheels found')).toBeOnTheScreen();
  });

  it('shows every wheel again when it is cleared', async () => {
    await launchOnMarket(createMarket());
    await searchFor('cafe');

    await pressAndWait('Clear search');

    expect(listCardNames()).toEqual(['Movies', 'Café']);
  });

  it('explains a query that is too long', async () => {
    await launchOnMarket(createMarket());

    await searchFor('a'.repeat(101));

    expect(screen.getByRole('alert')).toHaveTextContent('Too long: 101 of 100 characters');
  });

  it('ignores a slow earlier response', async () => {
    const market = createMarket();
    await launchOnMarket(market);
    market.switches.setState({ delayMs: 5000 });
    await searchFor('movies');
    market.switches.setState({ delayMs: 0 });

    await searchFor('cafe');
    await advanceTime(5000);

    expect(listCardNames()).toEqual(['Café']);
  });
});

describe('acceptance check 9: offline market', () => {
  it('shows the connection banner', async () => {
    await launchOffline();

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('leaves the spin working', async () => {
    await launchOffline();
    await openTab('Spin');

    await spinWheel();

    expect(screen.getByTestId('reveal-label')).toHaveTextContent('Lagoon');
  });
});

it('shows the banner after a timeout', async () => {
  const market = createMarket();
  market.switches.setState({ isTimingOut: true });
  await launchOnMarket(market);

  await advanceTime(10_000);

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

it.each([
  ['Retry', () => pressAndWait('Retry')],
  ['a return to the tab', () => openTab('Spin').then(openMarketTab)],
])('recovers on %s', async (_description, retryRequest) => {
  const market = await launchOffline();
  market.switches.setState({ errorKind: null });

  await retryRequest();

  expect(listCardNames()).toEqual(['Movies', 'Café']);
});

describe('pull to refresh', () => {
  it('shows a newly published wheel', async () => {
    const market = createMarket();
    await launchOnMarket(market);
    await market.client.publishWheel('other', buildContent('Chores'), 'key');

    await pullToRefresh();

    expect(listCardNames()).toEqual(['Chores', 'Movies', 'Café']);
  });

  it('keeps the cards under the banner if it fails', async () => {
    const market = createMarket();
    await launchOnMarket(market);
    market.switches.setState({ errorKind: 'connection' });

    await pullToRefresh();

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(listCardNames()).toEqual(['Movies', 'Café']);
  });
});

describe('the next page', () => {
  let market;
  beforeEach(async () => {
    market = createMarket(buildDistinctWheels(30));
    await launchOnMarket(market);
  });

  it('repeats no wheel after another was published', async () => {
    await market.client.publishWheel('other', buildContent('Chores'), 'key');

    await reachListEnd();

    expect(getList().props.data).toHaveLength(30);
  });

  it('keeps what is loaded if it fails', async () => {
    market.switches.setState({ errorKind: 'connection' });

    await reachListEnd();

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(getList().props.data).toHaveLength(20);
  });

  it('loads on Retry', async () => {
    market.switches.setState({ errorKind: 'connection' });
    await reachListEnd();
    market.switches.setState({ errorKind: null });

    await pressAndWait('Retry');

    expect(getList().props.data).toHaveLength(30);
  });
});
