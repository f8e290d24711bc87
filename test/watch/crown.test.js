import { createTurnDetector } from '../../watch/crown';

jest.useFakeTimers();

it.each([
  ['one clockwise detent', [1], [[1]]],
  ['a smooth counterclockwise turn', [-0.4, -0.4, -0.4], [[-1]]],
  ['a rotation below the threshold', [0.3, 0.3], []],
  ['a movement back and forth', [0.8, -0.8, 0.8], []],
])('interprets %s', (_description, deltas, expectedCalls) => {
  const onTurn = jest.fn();

  deltas.forEach(createTurnDetector(onTurn));

  expect(onTurn.mock.calls).toEqual(expectedCalls);
});

it('does not sum deltas that are a second apart', () => {
  const onTurn = jest.fn();
  const handleRotation = createTurnDetector(onTurn);

  handleRotation(0.6);
  jest.advanceTimersByTime(1000);
  handleRotation(0.6);

  expect(onTurn).not.toHaveBeenCalled();
});
