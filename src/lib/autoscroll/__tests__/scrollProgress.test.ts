import { advanceScroll, startScroll } from "@/lib/autoscroll";

const VIEW = { offset: 100, maxOffset: 500 };

test.each([
  [1, 60, 108],
  [1, 120, 108],
  [10, 60, 180],
  [10, 5, 180],
])("a second at speed %i in %i frames ends at offset %i", (speed, frameCount, expected) => {
  let progress = startScroll(VIEW);

  for (let frame = 0; frame < frameCount; frame += 1) {
    const view = { ...VIEW, offset: Math.floor(progress.targetOffset) };
    progress = advanceScroll(progress, view, speed, 1000 / frameCount);
  }

  expect(progress.targetOffset).toBeCloseTo(expected);
});

test("the last step does not pass the end", () => {
  expect(advanceScroll(startScroll(VIEW), VIEW, 10, 60_000).targetOffset).toBe(500);
});

test("scrolling stops at the end", () => {
  const progress = { targetOffset: 500, reportedOffset: 499 };

  expect(advanceScroll(progress, { offset: 500, maxOffset: 500 }, 1, 16)).toBeNull();
});

test("a start at the end begins at the top", () => {
  expect(startScroll({ offset: 500, maxOffset: 500.5 }).targetOffset).toBe(0);
});

test.each([90, 110])("a manual scroll from offset 100 to %i stops scrolling", (offset) => {
  expect(advanceScroll(startScroll(VIEW), { ...VIEW, offset }, 1, 16)).toBeNull();
});

test("a scroll event that arrives late is not a manual scroll", () => {
  const progress = { targetOffset: 160, reportedOffset: 100 };

  expect(advanceScroll(progress, { ...VIEW, offset: 105 }, 10, 100).targetOffset).toBe(168);
});
