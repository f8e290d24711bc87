// An in-memory stand-in for the market client and its server. test/contract keeps the two alike.
import { createStore } from 'zustand/vanilla';

import { getWheelContent } from '../src/domain/wheel';
import { isValidWheelContent } from '../src/domain/wheelValidation';
import { MARKET_PAGE_SIZE, MARKET_TIMEOUT_MS, MarketError } from '../src/services/marketClient';

const BLOCKED_WORDS = ['asshole', 'bastard', 'bitch', 'fuck', 'shit'];
const MAX_WHEELS_PER_PUBLISHER = 20;

function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replaceAll('’', "'")
    .toLowerCase()
    .trim();
}

function parseContent(content) {
  if (!isValidWheelContent(content)) throw new MarketError('invalidRequest');
  const texts = [content.name, ...content.options.map(({ label }) => label)];
  const words = foldText(texts.join(' ')).split(/[^a-z]+/);
  if (words.some((word) => BLOCKED_WORDS.includes(word))) throw new MarketError('contentRejected');
  return getWheelContent(content);
}

function serializeRecord({ objectId, name, options, addCount, publisherId }, callerId) {
  return { objectId, name, options, addCount, isOwner: publisherId === callerId };
}

/** Returns synchronous versions of the six operations. `records` is ordered newest first. */
function createOperations(records, createId) {
  const listPublishedRecords = () => records.filter((record) => !record.isRemoved);

  function getRecord(marketId, candidates = listPublishedRecords()) {
    const record = candidates.find(({ objectId }) => objectId === marketId);
    if (!record) throw new MarketError('notFound');
    return record;
  }

  function checkOwner(record, publisherId) {
    if (record.publisherId !== publisherId) throw new MarketError('notOwner');
  }

  return {
    listWheels(publisherId, { query = '', sort = 'newest', skip = 0 } = {}) {
      const matches = listPublishedRecords().filter(({ name }) =>
        foldText(name).includes(foldText(query)),
      );
      if (sort === 'added') matches.sort((first, second) => second.addCount - first.addCount);
      const items = matches
        .slice(skip, skip + MARKET_PAGE_SIZE)
        .map((record) => serializeRecord(record, publisherId));
      return { items, total: matches.length };
    },

    getWheel: (publisherId, marketId) => serializeRecord(getRecord(marketId), publisherId),

    publishWheel(publisherId, content, idempotencyKey) {
      const parsedContent = parseContent(content);
      const ownRecords = listPublishedRecords().filter((own) => own.publisherId === publisherId);
      let record = ownRecords.find((own) => own.idempotencyKey === idempotencyKey);
      if (!record) {
        if (ownRecords.length >= MAX_WHEELS_PER_PUBLISHER) throw new MarketError('publishLimit');
        record = { objectId: createId(), addCount: 0, publisherId, idempotencyKey };
        records.unshift(record);
      }
      return serializeRecord(Object.assign(record, parsedContent), publisherId);
    },

    updateWheel(publisherId, marketId, content) {
      const record = getRecord(marketId);
      checkOwner(record, publisherId);
      return serializeRecord(Object.assign(record, parseContent(content)), publisherId);
    },

    unpublishWheel(publisherId, marketId) {
      const record = getRecord(marketId, records);
      checkOwner(record, publisherId);
      record.isRemoved = true;
    },

    incrementAddCount(_publisherId, marketId) {
      getRecord(marketId).addCount += 1;
    },
  };
}

function waitForDuration(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * Returns a market `client` that starts with `wheels` (newest first), and a zustand store of the
 * `switches` that degrade it.
 */
export function createFakeMarket({ wheels = [], createId }) {
  const records = wheels.map((wheel) => ({ objectId: createId(), addCount: 0, ...wheel }));
  const switches = createStore(() => ({ delayMs: 0, isTimingOut: false, errorKind: null }));

  async function runOperation(operation, args) {
    const { delayMs, isTimingOut, errorKind } = switches.getState();
    if (delayMs > 0) await waitForDuration(delayMs);
    if (errorKind) throw new MarketError(errorKind);
    const response = operation(...args);
    if (!isTimingOut) return response;
    // The harder case for a client: the request takes effect, and its response is lost.
    await waitForDuration(MARKET_TIMEOUT_MS);
    throw new MarketError('connection');
  }

  const client = {};
  for (const [name, operation] of Object.entries(createOperations(records, createId))) {
    client[name] = (...args) => runOperation(operation, args);
  }
  return { client, switches };
}
