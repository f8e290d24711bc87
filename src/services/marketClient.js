import { create as createAxios } from 'axios';
import * as v from 'valibot';

import { marketPageSchema, marketWheelSchema } from '../domain/schemas';

/** @import { ErrorCode, MarketWheel, WheelContent, WheelPage } from './marketApi' */

export const MARKET_PAGE_SIZE = 20;
export const MARKET_TIMEOUT_MS = 10_000;

/** @type {Partial<Record<ErrorCode, string>>} */
const ERROR_KINDS_BY_CODE = {
  invalid_request: 'invalidRequest',
  not_owner: 'notOwner',
  not_found: 'notFound',
  content_rejected: 'contentRejected',
  publish_limit_reached: 'publishLimit',
  rate_limited: 'rateLimit',
};

// A captive portal answers every request with status 200.
const NO_CONTENT_OPTIONS = { validateStatus: (status) => status === 204 };

/** `kind` is a value of ERROR_KINDS_BY_CODE, or 'connection' if no valid response arrived. */
export class MarketError extends Error {
  constructor(kind, options) {
    super(`Market request failed with kind ${kind}`, options);
    this.kind = kind;
  }
}

/** The six market operations. Each takes the caller's `publisherId`, and throws only MarketError. */
export function createMarketClient(baseUrl, { timeoutMs = MARKET_TIMEOUT_MS } = {}) {
  const httpClient = createAxios({ baseURL: baseUrl, timeout: timeoutMs });

  async function sendRequest(publisherId, request, responseSchema = v.unknown()) {
    try {
      const headers = { ...request.headers, 'X-Publisher-Id': publisherId };
      const response = await httpClient.request({ ...request, headers });
      return v.parse(responseSchema, response.data);
    } catch (cause) {
      // The code decides, not the status: a proxy's 404 does not mean that a wheel was removed.
      const kind = ERROR_KINDS_BY_CODE[cause.response?.data?.code] ?? 'connection';
      throw new MarketError(kind, { cause });
    }
  }

  return {
    /** @returns {Promise<WheelPage>} */
    listWheels(publisherId, { query = '', sort = 'newest', skip = 0, signal } = {}) {
      const params = { q: query, sort, skip, limit: MARKET_PAGE_SIZE };
      return sendRequest(publisherId, { url: '/wheels', params, signal }, marketPageSchema);
    },

    /** @returns {Promise<MarketWheel>} */
    getWheel(publisherId, marketId) {
      return sendRequest(publisherId, { url: `/wheels/${marketId}` }, marketWheelSchema);
    },

    /**
     * @param {WheelContent} content
     * @returns {Promise<MarketWheel>}
     */
    publishWheel(publisherId, content, idempotencyKey) {
      const headers = { 'Idempotency-Key': idempotencyKey };
      const request = { method: 'post', url: '/wheels', data: content, headers };
      return sendRequest(publisherId, request, marketWheelSchema);
    },

    /**
     * @param {WheelContent} content
     * @returns {Promise<MarketWheel>}
     */
    updateWheel(publisherId, marketId, content) {
      const request = { method: 'put', url: `/wheels/${marketId}`, data: content };
      return sendRequest(publisherId, request, marketWheelSchema);
    },

    async unpublishWheel(publisherId, marketId) {
      const url = `/wheels/${marketId}`;
      await sendRequest(publisherId, { method: 'delete', url, ...NO_CONTENT_OPTIONS });
    },

    async incrementAddCount(publisherId, marketId) {
      const url = `/wheels/${marketId}/add`;
      await sendRequest(publisherId, { method: 'post', url, ...NO_CONTENT_OPTIONS });
    },
  };
}
