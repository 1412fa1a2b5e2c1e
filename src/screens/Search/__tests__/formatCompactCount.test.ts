import { formatCompactCount } from "../formatCompactCount";

test.each([
  [812, "812"],
  [2140, "2.1k"],
  [48_200, "48k"],
  [999_999, "1M"],
])("%d ratings read as %s", (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});
