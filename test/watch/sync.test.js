import {
  buildContent,
  buildHistory,
  buildList,
  buildRecord,
  buildWheel,
} from '../support/builders';
import { completeSpin } from '../support/environment';
import { startSyncedPair, waitForSync } from '../support/syncedPair';

const dinner = buildWheel('Dinner');
let phone;
let watch;
let setReachable;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T14:40:00Z') });
  ({ phone, watch, setReachable } = await startSyncedPair({ storedData: { wheels: [dinner] } }));
});

describe('the current wheel', () => {
  it('reaches the watch at once when it is switched', async () => {
    phone.getState().setCurrentWheel(dinner.id);
    await jest.advanceTimersByTimeAsync(20);

    expect(watch.getState().wheel).toEqual(dinner);
  });

  it('reaches the watch when it is edited', async () => {
    phone.getState().updateWheel(watch.getState().wheel.id, buildContent('Moods'));
    await waitForSync();

    expect(watch.getState().wheel.name).toBe('Moods');
  });

  it('reaches a watch app that was closed', async () => {
    watch.stopApp();
    phone.getState().setCurrentWheel(dinner.id);
    await waitForSync();

    await watch.restartApp();
    await waitForSync();

    expect(watch.getState().wheel.name).toBe('Dinner');
  });

  it('stays on the watch across a restart without the phone', async () => {
    setReachable(false);

    await watch.restartApp();

    expect(watch.getState().wheel.name).toBe('Lucky Color');
  });

  it('is not replaced by a delayed older wheel', async () => {
    const olderMessage = { type: 'currentWheel', payload: dinner, sentAt: '2027-01-08T14:39:55Z' };

    phone.link.sendMessage(JSON.stringify(olderMessage));
    await jest.advanceTimersByTimeAsync(20);

    expect(watch.getState().wheel.name).toBe('Lucky Color');
  });

  it('reaches the watch after the phone’s clock was set back', async () => {
    jest.setSystemTime(new Date('2027-01-08T13:40:00Z'));

    phone.getState().setCurrentWheel(dinner.id);
    await waitForSync();

    expect(watch.getState().wheel.name).toBe('Dinner');
  });

  it('is sent without the publisher ID', () => {
    const sendMessage = jest.spyOn(phone.link, 'sendMessage');

    phone.getState().setCurrentWheel(dinner.id);

    expect(sendMessage.mock.calls).toEqual([
      [expect.not.stringContaining(phone.getState().settings.publisherId)],
    ]);
  });
});

describe('the outbox', () => {
  it('keeps the newest 50 results', () => {
    setReachable(false);

    const planIds = buildList(52, () => completeSpin(watch).id);

    expect(watch.getState().outbox.map(({ id }) => id)).toEqual(planIds.slice(2));
  });

  it('keeps a result that the phone could not store', async () => {
    phone.storage.multiSet.mockRejectedValue(new Error('Disk full'));

    completeSpin(watch);
    await waitForSync();

    expect(watch.getState().outbox).toHaveLength(1);
  });

  it('is not written again for a repeated acknowledgement', async () => {
    const { id: recordId } = completeSpin(watch);
    await waitForSync();
    watch.storage.multiSet.mockClear();

    phone.channel.sendMessage('resultAck', { recordId });
    await waitForSync();

    expect(watch.storage.multiSet).not.toHaveBeenCalled();
  });

  it('empties once the phone has stored the result', async () => {
    phone.storage.multiSet.mockRejectedValueOnce(new Error('Disk full'));

    completeSpin(watch);
    await waitForSync();

    expect(watch.getState().outbox).toEqual([]);
  });
});

describe('a result on the phone', () => {
  async function deliverRecord(record) {
    watch.channel.sendMessage('spinResult', record);
    await waitForSync();
  }

  it.each(['deleteRecord', 'clearHistory'])('is not restored after %s', async (actionName) => {
    const record = buildRecord({ source: 'watch' });
    await deliverRecord(record);
    phone.getState()[actionName](record.id);
    await waitForSync();
    await phone.restartApp();

    await deliverRecord(record);

    expect(phone.getState().history).toEqual([]);
  });

  it('is not restored after the cap dropped it', async () => {
    const record = buildRecord({ source: 'watch', spunAt: '2026-01-01T00:00:00.000Z' });
    buildHistory(50).forEach(phone.getState().restoreRecord);
    await deliverRecord(record);
    phone.getState().deleteRecord(phone.getState().history[0].id);

    await deliverRecord(record);

    expect(phone.getState().history).toHaveLength(49);
  });

  it('is ordered by the time of its spin', async () => {
    setReachable(false);
    completeSpin(watch);
    await waitForSync();
    completeSpin(phone);

    setReachable(true);
    await waitForSync();

    expect(phone.getState().history.map(({ source }) => source)).toEqual(['phone', 'watch']);
  });

  it('is recorded without disturbing a running spin', async () => {
    phone.getState().startSpin();
    const { spin } = phone.getState();

    await deliverRecord(buildRecord({ source: 'watch' }));

    expect(phone.getState().spin).toBe(spin);
    expect(phone.getState().history).toHaveLength(1);
  });

  it('leaves at most 200 received IDs', () => {
    buildHistory(201).forEach(phone.getState().receiveWatchRecord);

    expect(phone.getState().receivedWatchIds).toHaveLength(200);
  });

  it.each([
    ['an invalid color', { colorHex: 'red' }],
    ['an invalid time', { spunAt: 'yesterday' }],
    ['the source phone', { source: 'phone' }],
    ['an oversized label', { optionLabel: 'a'.repeat(20_000) }],
  ])('is ignored with %s', async (_description, overrides) => {
    await deliverRecord(buildRecord({ source: 'watch', ...overrides }));

    expect(phone.getState().history).toEqual([]);
  });
});

it.each(['', '{', 'null', '{"type":"constructor"}'])('ignores the message %j', async (text) => {
  const previousState = phone.getState();

  watch.link.sendMessage(text);
  await waitForSync();

  expect(phone.getState()).toBe(previousState);
});
