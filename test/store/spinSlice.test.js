import { completeSpin, createLoadedStore } from '../support/environment';

it('goes from idle through spinning and revealing to idle', async () => {
  const store = await createLoadedStore();
  const phases = [store.getState().spin.phase];
  store.subscribe(({ spin }) => phases.push(spin.phase));

  completeSpin(store);
  store.getState().restWheel();

  expect(phases).toEqual(['idle', 'spinning', 'revealing', 'idle']);
});

it('records the first option when the target index is 0', async () => {
  const store = await createLoadedStore({ random: () => 0 });

  completeSpin(store);

  expect(store.getState().history).toMatchObject([
    { wheelName: 'Lucky Color', optionLabel: 'Coral', colorHex: '#FF6B6B', source: 'phone' },
  ]);
});

it('records the same result twice as two entries', async () => {
  const store = await createLoadedStore();

  completeSpin(store);
  completeSpin(store);

  expect(store.getState().history).toMatchObject([
    { optionLabel: 'Lagoon' },
    { optionLabel: 'Lagoon' },
  ]);
});

it.each([2, 3])('turns at least 4 times on spin number %d', async (spinNumber) => {
  const store = await createLoadedStore({ random: () => 0 });
  for (let spinCount = 1; spinCount < spinNumber; spinCount += 1) completeSpin(store);
  const { restDegrees } = store.getState().spin;

  const { finalDegrees } = completeSpin(store);

  expect(finalDegrees - restDegrees).toBeGreaterThanOrEqual(1440);
});

it('ignores a second commit of the same spin', async () => {
  const store = await createLoadedStore();
  const plan = completeSpin(store);
  const committedState = store.getState();

  store.getState().commitSpin(plan.id);

  expect(store.getState()).toBe(committedState);
});

it('does not let the late callback of one spin commit the next', async () => {
  const store = await createLoadedStore();
  const firstPlan = completeSpin(store);
  store.getState().startSpin();

  store.getState().commitSpin(firstPlan.id);

  expect(store.getState().spin.phase).toBe('spinning');
});

it.each(['startSpin', 'restWheel'])('ignores %s during a spin', async (actionName) => {
  const store = await createLoadedStore();
  store.getState().startSpin();
  const spinningState = store.getState();

  store.getState()[actionName]();

  expect(store.getState()).toBe(spinningState);
});
