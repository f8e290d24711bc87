import * as drawWheel from '../../src/components/wheel/drawWheel';
import { advanceTime, launchApp, pressButton, pressSpin, spinWheel } from '../support/app';

describe('cost', () => {
  it('has no React commit between start and landing', async () => {
    const { onCommit } = await launchApp();
    await advanceTime(1000);
    await pressSpin();
    onCommit.mockClear();

    await advanceTime(3950);

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('has no React commit during a spin that started mid-confetti', async () => {
    const { onCommit } = await launchApp();
    await spinWheel();
    await advanceTime(600);
    await pressButton('Spin again');
    onCommit.mockClear();

    await advanceTime(3950);

    expect(onCommit).not.toHaveBeenCalled();
  });

  it.each([
    [3950, 0],
    [8000, 1],
  ])('after %d ms has made %d storage writes', async (elapsedMs, expectedCount) => {
    const { storage } = await launchApp({ storedData: {} });

    await pressSpin();
    await advanceTime(elapsedMs);

    expect(storage.multiSet).toHaveBeenCalledTimes(expectedCount);
  });

  it('draws the wheel once for launch, spin and reveal together', async () => {
    const drawWheelFace = jest.spyOn(drawWheel, 'drawWheelFace');
    await launchApp();

    await spinWheel();
    await advanceTime(3000);

    expect(drawWheelFace).toHaveBeenCalledTimes(1);
  });
});
