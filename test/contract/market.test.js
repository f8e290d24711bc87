// One suite for the stand-in and for the real client on the real server.
import { randomUUID } from 'node:crypto';

import { createFakeMarket } from '../../dev/fakeMarket';
import { createMarketClient } from '../../src/services/marketClient';
import { buildContent, buildList } from '../support/builders';
import { startMarketServer } from '../support/marketServer';

let server;
beforeAll(async () => {
  server = await startMarketServer();
});
afterAll(() => server.stopServer());

describe.each([
  ['the stand-in', () => createFakeMarket({ createId: randomUUID }).client],
  ['the server', () => createMarketClient(server.baseUrl)],
])('%s', (_marketName, createClient) => {
  const otherId = randomUUID();
  let client;
  let ownerId;
  // Tests share the server's database, so each puts its own tag in the names that it searches.
  let nameTag;

  beforeEach(() => {
    client = createClient();
    ownerId = randomUUID();
    nameTag = `tag${ownerId.slice(0, 8)}`;
  });

  function publishWheel(name = 'Dinner', publisherId = ownerId) {
    return client.publishWheel(publisherId, buildContent(`${nameTag} ${name}`), randomUUID());
  }

  async function listNames({ query = '', ...pageRequest } = {}) {
    const page = await client.listWheels(otherId, { query: `${nameTag} ${query}`, ...pageRequest });
    return page.items.map(({ name }) => name.replace(`${nameTag} `, ''));
  }

  it('returns a published wheel to another caller', async () => {
    const content = buildContent('Snacks', ['🍕'.repeat(24), '寿司']);
    const { objectId } = await client.publishWheel(ownerId, content, randomUUID());

    const marketWheel = await client.getWheel(otherId, objectId);

    expect(marketWheel).toEqual({ objectId, ...content, addCount: 0, isOwner: false });
  });

  it('marks the caller’s own wheel', async () => {
    const { objectId } = await publishWheel();

    expect(await client.getWheel(ownerId, objectId)).toMatchObject({ isOwner: true });
  });

  it.each([
    ['newest', ['Third', 'Second', 'First']],
    ['added', ['Second', 'Third', 'First']],
  ])('sorts by %s', async (sort, expectedNames) => {
    await publishWheel('First');
    const { objectId } = await publishWheel('Second');
    await publishWheel('Third');
    await client.incrementAddCount(otherId, objectId);

    expect(await listNames({ sort })).toEqual(expectedNames);
  });

  it.each([
    [0, 20],
    [20, 1],
  ])('after skipping %d of 21 wheels, returns %d', async (skip, expectedCount) => {
    await Promise.all(buildList(21, () => publishWheel('Dinner', randomUUID())));

    const { items, total } = await client.listWheels(otherId, { query: nameTag, skip });

    expect([items.length, total]).toEqual([expectedCount, 21]);
  });

  it.each([
    ['CAFE ', 'Café'],
    ['ごはん', 'ごはん'],
    ['50% & a+b #1?', '50% & a+b #1?'],
    ['what’s', "What's on"],
  ])('finds %j in %j', async (query, name) => {
    await publishWheel(name);
    await publishWheel('Other');

    expect(await listNames({ query })).toEqual([name]);
  });

  it('keeps one record, with the latest content, for a repeated idempotency key', async () => {
    await client.publishWheel(ownerId, buildContent(`${nameTag} First`), 'key');

    await client.publishWheel(ownerId, buildContent(`${nameTag} Second`), 'key');

    expect(await listNames()).toEqual(['Second']);
  });

  it('keeps the ID and the add count through an update', async () => {
    const { objectId } = await publishWheel();
    await client.incrementAddCount(otherId, objectId);

    const marketWheel = await client.updateWheel(ownerId, objectId, buildContent('Supper'));

    expect(marketWheel).toMatchObject({ objectId, name: 'Supper', addCount: 1 });
  });

  describe('after unpublishing', () => {
    let marketId;
    beforeEach(async () => {
      marketId = (await publishWheel()).objectId;
      await client.unpublishWheel(ownerId, marketId);
    });

    it('no longer lists the wheel', async () => {
      expect(await listNames()).toEqual([]);
    });

    it('accepts a second unpublish', async () => {
      await expect(client.unpublishWheel(ownerId, marketId)).resolves.toBeUndefined();
    });

    it.each(['getWheel', 'updateWheel', 'incrementAddCount'])('fails %s', async (operation) => {
      const request = client[operation](ownerId, marketId, buildContent());

      await expect(request).rejects.toMatchObject({ kind: 'notFound' });
    });
  });

  it.each(['updateWheel', 'unpublishWheel'])('refuses %s by another caller', async (operation) => {
    const { objectId } = await publishWheel();

    const request = client[operation](otherId, objectId, buildContent());

    await expect(request).rejects.toMatchObject({ kind: 'notOwner' });
  });

  it.each([
    ['a blocked name', buildContent('Shit list'), 'contentRejected'],
    ['a blocked label', buildContent('Dinner', ['Pizza', 'SHIT']), 'contentRejected'],
    ['one option', buildContent('Dinner', ['Pizza']), 'invalidRequest'],
    ['a name of 41 characters', buildContent('a'.repeat(41)), 'invalidRequest'],
  ])('refuses %s', async (_description, content, kind) => {
    await expect(client.publishWheel(ownerId, content, 'key')).rejects.toMatchObject({ kind });
  });

  it('refuses a publisher’s 21st wheel', async () => {
    await Promise.all(buildList(20, () => publishWheel()));

    await expect(publishWheel()).rejects.toMatchObject({ kind: 'publishLimit' });
  });
});
