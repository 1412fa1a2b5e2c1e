import { memoizeByText } from "../memoizeByText";

test("a null result is cached too", () => {
  const parseText = jest.fn(() => null);
  const getCachedResult = memoizeByText(parseText);

  getCachedResult("a");
  getCachedResult("a");

  expect(parseText).toHaveBeenCalledTimes(1);
});

test("a full cache is emptied", () => {
  const getCachedResult = memoizeByText((text) => ({ text }));
  const firstResult = getCachedResult("first");

  for (let index = 0; index < 2000; index++) getCachedResult(String(index));

  expect(getCachedResult("first")).not.toBe(firstResult);
});
