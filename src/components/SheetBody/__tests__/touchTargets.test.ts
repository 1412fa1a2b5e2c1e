import { listTouchTargets } from "../touchTargets";

const COLUMN_WIDTH = 9;

function listBounds(...chords) {
  const positionedChords = chords.map(([text, column]) => ({
    text,
    column,
    symbol: text === "|" ? null : text,
  }));
  return listTouchTargets(positionedChords, COLUMN_WIDTH).map(({ left, right }) => [left, right]);
}

test("a one-letter chord at the page margin has a target wider than 44 points", () => {
  expect(listBounds(["G", 0])).toEqual([[-16, 37]]);
});

test("close chords share the space between them equally", () => {
  expect(listBounds(["G", 10], ["Am", 13])).toEqual([
    [62, 108],
    [108, 163],
  ]);
});

test("a bar line has no target and does not limit a chord's", () => {
  expect(listBounds(["|", 8], ["G", 10])).toEqual([[62, 127]]);
});
