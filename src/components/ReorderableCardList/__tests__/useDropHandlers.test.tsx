import { renderHook } from "@testing-library/react-native";
import { advanceTime } from "@testing/actions";

import { useDropHandlers } from "../useDropHandlers";

const DROP = { from: 2, to: 0 };

function renderDropHandlers() {
  const onDrop = jest.fn();
  const { result } = renderHook(() => useDropHandlers(onDrop));
  return { onDrop, handlers: result.current };
}

test("an animated drop is reported once", async () => {
  const { onDrop, handlers } = renderDropHandlers();

  handlers.onDragEnd(DROP);
  await advanceTime(200);
  handlers.onReorder(DROP);
  await advanceTime(1000);

  expect(onDrop.mock.calls).toEqual([[DROP]]);
});

test("a drop without an animation is reported after the timeout", async () => {
  const { onDrop, handlers } = renderDropHandlers();

  handlers.onDragEnd(DROP);
  await advanceTime(1000);

  expect(onDrop.mock.calls).toEqual([[DROP]]);
});

test("an animation that ends after the timeout is not reported again", async () => {
  const { onDrop, handlers } = renderDropHandlers();

  handlers.onDragEnd(DROP);
  await advanceTime(1000);
  handlers.onReorder(DROP);

  expect(onDrop.mock.calls).toEqual([[DROP]]);
});

test("a row dropped at its own index is not reported", async () => {
  const { onDrop, handlers } = renderDropHandlers();

  handlers.onDragEnd({ from: 1, to: 1 });
  await advanceTime(1000);

  expect(onDrop).not.toHaveBeenCalled();
});
