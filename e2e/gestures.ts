import type {Locator} from '@playwright/test';

const STEP_COUNT = 20;

async function hoverCenter(target: Locator) {
  await target.hover();
  const {x, y, width, height} = (await target.boundingBox())!;
  return {x: x + width / 2, y: y + height / 2};
}

/** Drags the pointer from the center of target by the offset, in CSS pixels. */
export async function dragElement(
  target: Locator,
  offsetX: number,
  offsetY: number,
) {
  const {mouse} = target.page();
  const {x, y} = await hoverCenter(target);
  await mouse.down();
  await mouse.move(x + offsetX, y + offsetY, {steps: STEP_COUNT});
  await mouse.up();
}

/** Moves two touches above and below the center of target from startRadius to endRadius. */
export async function pinchElement(
  target: Locator,
  startRadius: number,
  endRadius: number,
) {
  const page = target.page();
  const protocol = await page.context().newCDPSession(page);
  const {x, y} = await hoverCenter(target);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const radius =
      startRadius + ((endRadius - startRadius) * step) / STEP_COUNT;
    await protocol.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {id: 0, x, y: y - radius},
        {id: 1, x, y: y + radius},
      ],
    });
  }
  await protocol.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
