import type { Page } from "@playwright/test";

import { findSongRow, pressButton, searchSongs } from "./actions";

export const LONG_SONG_TITLE = "Lanterns on the Water";

const TOUCH_STEP_COUNT = 20;

/** Opens a catalog song whose response has `fields` in place of its own. */
export async function openSongWith(page: Page, fields: object) {
  await page.route("**/songs/*", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
  await searchSongs(page, LONG_SONG_TITLE);
  await findSongRow(page, LONG_SONG_TITLE).click();
}

export async function enableAutoStop(page: Page) {
  await pressButton(page, "Settings");
  await page.getByRole("switch", { name: "Stop when I stop playing" }).click();
}

/** The distance from the top of the window to the song's title, which scrolls with the sheet. */
export async function getTitleTop(page: Page) {
  const box = await page.getByRole("heading", { name: LONG_SONG_TITLE }).boundingBox();
  return box.y;
}

export async function setMaxScrollSpeed(page: Page) {
  const slider = page.getByRole("slider", { name: "Scroll speed" });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width - 1, y: height / 2 } });
}

/** Moves each finger through `getPoints`, whose fraction runs from 0 to 1. */
export async function moveFingers(page: Page, getPoints: (fraction: number) => object[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: getPoints(step / TOUCH_STEP_COUNT),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
