import { selectCurrentWheel } from '../../src/store/selectors';
import {
  buildContent,
  buildDistinctWheels,
  buildStoredTexts,
  buildWheel,
} from '../support/builders';
import { completeSpin, createLoadedStore, createMockStorage } from '../support/environment';

const dinner = buildWheel('Dinner', ['Pizza', 'Sushi'], { publishedMarketId: 'market-id' });

function createStoreWithDinner(otherWheels = []) {
  const storedData = { wheels: [dinner, ...otherWheels], settings: { currentWheelId: dinner.id } };
  return createLoadedStore({ storage: createMockStorage(buildStoredTexts(storedData)) });
}

it('stores normalized text, uppercase hex and each option’s order', async () => {
  const store = await createLoadedStore();
  const options = [
    { label: ' A ', colorHex: '#ff8800' },
    { label: 'B', colorHex: '#000000' },
  ];

  const { wheel } = store.getState().addWheel({ name: ' Cafe\u0301 ', options });

  expect(wheel).toMatchObject({
    name: 'Caf\u00E9',
    options: [
      { label: 'A', colorHex: '#FF8800', order: 0 },
      { label: 'B', colorHex: '#000000', order: 1 },
    ],
  });
});

it('refuses invalid content', async () => {
  const store = await createLoadedStore();

  expect(store.getState().addWheel(buildContent(' '))).toEqual({ errorCode: 'invalidWheel' });
});

it('refuses wheel number 101', async () => {
  const store = await createStoreWithDinner(buildDistinctWheels(98));

  expect(store.getState().addWheel(buildContent())).toEqual({ errorCode: 'wheelLimit' });
});

it('does not pass publishedMarketId to a duplicate', async () => {
  const store = await createStoreWithDinner();

  expect(store.getState().duplicateWheel(dinner.id).wheel.publishedMarketId).toBeNull();
});

it('keeps updatedAt when a save changes nothing', async () => {
  const store = await createStoreWithDinner();

  const { wheel } = store.getState().updateWheel(dinner.id, dinner);

  expect(wheel.updatedAt).toBe('2027-01-01T12:00:00.000Z');
});

it('falls back to the built-in wheel when the current wheel is deleted', async () => {
  const store = await createStoreWithDinner();

  store.getState().deleteWheel(dinner.id);

  expect(selectCurrentWheel(store.getState()).name).toBe('Lucky Color');
});

it('recreates a fresh built-in wheel when an edited one is deleted', async () => {
  const store = await createLoadedStore();
  const [{ id }] = store.getState().wheels;
  store.getState().updateWheel(id, buildContent('Edited'));

  store.getState().deleteWheel(id);

  expect(store.getState().wheels).toMatchObject([{ name: 'Lucky Color', isBuiltIn: true }]);
});

it('keeps the history snapshots of a deleted wheel', async () => {
  const store = await createStoreWithDinner();
  completeSpin(store);

  store.getState().deleteWheel(dinner.id);

  expect(store.getState().history).toMatchObject([{ wheelName: 'Dinner', optionLabel: 'Sushi' }]);
});

describe.each([
  ['switching', (state) => state.setCurrentWheel(state.wheels[0].id)],
  ['editing', (state) => state.updateWheel(dinner.id, buildContent('Lunch'))],
  ['deleting', (state) => state.deleteWheel(dinner.id)],
])('%s the current wheel', (_actionName, performAction) => {
  it('is blocked during a spin', async () => {
    const store = await createStoreWithDinner();
    store.getState().startSpin();
    const spinningState = store.getState();

    const result = performAction(spinningState);

    expect(result).toEqual({ errorCode: 'spinning' });
    expect(store.getState()).toBe(spinningState);
  });

  it('closes the reveal card', async () => {
    const store = await createStoreWithDinner();
    completeSpin(store);

    performAction(store.getState());

    expect(store.getState().spin).toEqual({ phase: 'idle', restDegrees: 0 });
  });
});
