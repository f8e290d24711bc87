import {
  getLocalDayNumber,
  insertRecord,
  markDayGroups,
  prependRecord,
} from '../../src/domain/history';
import { buildHistory, buildRecord } from '../support/builders';

describe('prependRecord', () => {
  it('drops the oldest entry at 51', () => {
    const history = prependRecord(buildHistory(50), buildRecord());

    expect(history).toHaveLength(50);
    expect(history.at(-1).optionLabel).toBe('Result 49');
  });

  it('puts a new spin first after the clock was set back', () => {
    const record = buildRecord({ spunAt: '2001-01-01T00:00:00.000Z' });

    expect(prependRecord(buildHistory(50), record)[0]).toBe(record);
  });
});

describe('insertRecord', () => {
  it('orders by spunAt', () => {
    const [newest, middle, oldest] = buildHistory(3);

    expect(insertRecord([newest, oldest], middle)).toEqual([newest, middle, oldest]);
  });

  it('ignores an ID that is already present', () => {
    const history = buildHistory(3);

    expect(insertRecord(history, history[1])).toBe(history);
  });

  it('drops a record that is older than a full history', () => {
    const history = buildHistory(50);

    expect(insertRecord(history, buildRecord({ spunAt: '2001-01-01T00:00:00Z' }))).toEqual(history);
  });
});

describe('markDayGroups', () => {
  it('starts a group at local midnight', () => {
    const history = ['2027-01-08T05:00:00Z', '2027-01-08T04:59:00Z', '2027-01-07T20:00:00Z'].map(
      (spunAt) => buildRecord({ spunAt }),
    );

    expect(markDayGroups(history)).toMatchObject([
      { isFirstOfDay: true, isLastOfDay: true },
      { isFirstOfDay: true, isLastOfDay: false },
      { isFirstOfDay: false, isLastOfDay: true },
    ]);
  });
});

describe('getLocalDayNumber', () => {
  it('counts a 23-hour day as one day', () => {
    expect(
      getLocalDayNumber(new Date(2027, 2, 15)) - getLocalDayNumber(new Date(2027, 2, 14)),
    ).toBe(1);
  });
});
