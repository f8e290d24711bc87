import { formatCompactCount } from '../../src/domain/market';
import { getImportName } from '../../src/domain/wheel';

it.each([
  [0, '0'],
  [999, '999'],
  [1000, '1K'],
  [1299, '1.2K'],
  [35_900, '35K'],
  [999_999, '999K'],
  [2_500_000, '2.5M'],
])('formats the count %d as %s', (count, expectedText) => {
  expect(formatCompactCount(count)).toBe(expectedText);
});

it.each([
  ['Lunch', 'Lunch'],
  ['Dinner', 'Dinner (copy)'],
  ['DINNER', 'DINNER (copy)'],
])('imports %s beside Dinner as %s', (name, expectedName) => {
  expect(getImportName(name, [{ name: 'Dinner' }])).toBe(expectedName);
});
