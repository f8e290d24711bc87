import * as fc from 'fast-check';

import { sampleInteger } from '../../src/domain/random';
import { buildList } from '../support/builders';
import { completeSpin, createSeededRandom } from '../support/environment';
import { startSyncedPair, waitForSync } from '../support/syncedPair';

const EVENT_HANDLERS = {
  spin: ({ watch }, spunIds) => spunIds.push(completeSpin(watch).id),
  disconnect: ({ setReachable }) => setReachable(false),
  reconnect: ({ setReachable }) => setReachable(true),
  closePhoneApp: ({ phone }) => phone.stopApp(),
  restartPhoneApp: ({ phone }) => phone.restartApp(),
  restartWatchApp: ({ watch }) => watch.restartApp(),
};

const eventsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom('spin', ...Object.keys(EVENT_HANDLERS)),
    pauseMs: fc.nat(5000),
  }),
  { minLength: 10, maxLength: 50 },
);

/** Runs `events` on a link that delivers each message 0 to 2 times, each after up to 8 s. */
async function runEvents(events, linkSeed) {
  jest.useFakeTimers();
  const random = createSeededRandom(linkSeed);
  const listFaultyDelaysMs = () =>
    buildList(sampleInteger(random, 0, 2), () => sampleInteger(random, 0, 8000));
  let isLinkFaulty = false;
  const pair = await startSyncedPair({
    listDelaysMs: () => (isLinkFaulty ? listFaultyDelaysMs() : [1]),
  });

  isLinkFaulty = true;
  const spunIds = [];
  for (const { name, pauseMs } of events) {
    await EVENT_HANDLERS[name](pair, spunIds);
    await jest.advanceTimersByTimeAsync(pauseMs);
  }

  isLinkFaulty = false;
  pair.setReachable(true);
  await pair.phone.restartApp();
  await waitForSync();
  return { ...pair, spunIds };
}

it('delivers each result to History exactly once, in order', async () => {
  const property = fc.asyncProperty(eventsArbitrary, fc.integer(), async (events, linkSeed) => {
    const { phone, spunIds } = await runEvents(events, linkSeed);

    expect(phone.getState().history.map(({ id }) => id)).toEqual(spunIds.toReversed());
  });

  await fc.assert(property, { seed: 11, numRuns: 200 });
});
