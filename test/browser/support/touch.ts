import type { Locator } from "@playwright/test";

const STEPS = 12;

/** Drags a finger from the middle of `target`, after resting there for `holdMs`. */
export async function touchDrag(target: Locator, { x = 0, y = 0, holdMs = 0 }) {
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const fingerAt = (progress: number) => [
    { x: box.x + box.width / 2 + x * progress, y: box.y + box.height / 2 + y * progress },
  ];
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: fingerAt(0) });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEPS; step++) {
    const touchPoints = fingerAt(step / STEPS);
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}
