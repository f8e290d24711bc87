// A history is an array of spin records, newest first.

export const MAX_HISTORY_LENGTH = 50;

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Adds a spin that just happened. It goes first even if the device's clock was set back. */
export function prependRecord(history, record) {
  return [record, ...history].slice(0, MAX_HISTORY_LENGTH);
}

/** Adds an earlier spin at the position of its `spunAt`, unless its ID is already present. */
export function insertRecord(history, record) {
  if (history.some(({ id }) => id === record.id)) return history;
  const spunAtMs = Date.parse(record.spunAt);
  const olderIndex = history.findIndex(({ spunAt }) => Date.parse(spunAt) <= spunAtMs);
  const index = olderIndex === -1 ? history.length : olderIndex;
  return [...history.slice(0, index), record, ...history.slice(index)].slice(0, MAX_HISTORY_LENGTH);
}

/** Numbers local calendar days consecutively, whatever their length under daylight saving time. */
export function getLocalDayNumber(date) {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
}

/** Annotates each record with its position in the group of its local day. */
export function markDayGroups(history) {
  const dayNumbers = history.map(({ spunAt }) => getLocalDayNumber(new Date(spunAt)));
  return history.map((record, index) => ({
    record,
    isFirstOfDay: dayNumbers[index] !== dayNumbers[index - 1],
    isLastOfDay: dayNumbers[index] !== dayNumbers[index + 1],
  }));
}
