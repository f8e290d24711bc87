import { getLengthError } from './wheelValidation';

// The server's bound for the `q` parameter.
const MAX_QUERY_LENGTH = 100;

const COUNT_UNITS = [
  { size: 1_000_000, suffix: 'M' },
  { size: 1000, suffix: 'K' },
];

/** Returns the message to show beside the search field, or null if `query` is valid. */
export function getQueryError(query) {
  return getLengthError(query, MAX_QUERY_LENGTH);
}

export function hasUnpublishedEdits({ publishedMarketId, publishedUpdatedAt, updatedAt }) {
  return publishedMarketId !== null && publishedUpdatedAt !== updatedAt;
}

/** Rounds down to "842", "1.2K" or "35K". Hermes on iOS has no compact Intl.NumberFormat. */
export function formatCompactCount(count) {
  const unit = COUNT_UNITS.find(({ size }) => count >= size);
  if (!unit) return count.toLocaleString();
  const precision = count < 10 * unit.size ? 10 : 1;
  return (Math.floor((count * precision) / unit.size) / precision).toLocaleString() + unit.suffix;
}
