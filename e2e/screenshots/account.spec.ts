import { closeDialog, findButton, openSong, pressButton } from "../support/actions";
import { expect, test } from "../support/app";
import { captureScreen, captureState } from "../support/capture";
import { enterCode, enterMailedCode, generateEmail, requestCode, signIn } from "../support/signIn";

/** Makes each pushed history entry invalid, so that the server rejects it. */
async function corruptHistory(route) {
  const postData = route.request().postDataJSON();
  postData.changes.history = postData.changes.history?.map((entry) => ({
    ...entry,
    title: "x".repeat(201),
  }));
  await route.continue({ postData });
}

test("signing in", async ({ page, context }) => {
  const email = generateEmail();
  await pressButton(page, "Settings");
  await pressButton(page, "Sign in");
  await captureScreen(page, "sign-in-email");
  await pressButton(page, "Back");

  await context.setOffline(true);
  await requestCode(page, email);
  await expect(page.getByText("still a guest")).toBeVisible();
  await captureState(page, "sign-in-unreachable");
  await context.setOffline(false);

  await pressButton(page, "Send code");
  await enterCode(page, "482");
  await captureState(page, "sign-in-code");
  await enterCode(page, "000000");
  await expect(page.getByText("Code not valid")).toBeVisible();
  await captureState(page, "sign-in-wrong-code");

  await enterMailedCode(page, email);
  await captureState(page, "account-signed-in");
  await pressButton(page, "Sign out");
  await captureState(page, "account-sign-out");
  await pressButton(page, "Cancel");
  await pressButton(page, "Delete account");
  await captureState(page, "account-delete");
});

test("sync problems", async ({ page, context }) => {
  await signIn(page, generateEmail());
  await page.route("**/sync", corruptHistory);
  await openSong(page, "Wonderwall");
  await pressButton(page, "Back");
  await pressButton(page, "Settings");
  await pressButton(page, "Sync now");
  await pressButton(page, "1 change couldn’t be synced");
  await captureState(page, "account-rejected");
  await closeDialog(page);

  await context.setOffline(true);
  await pressButton(page, "Sync now");
  await expect(page.getByText("Changes will wait")).toBeVisible();
  await captureState(page, "account-offline");

  await page.route("**/sync", (route) => route.fulfill({ status: 401, json: {} }));
  await context.setOffline(false);
  await expect(findButton(page, "Sign in")).toBeVisible();
  await captureState(page, "account-expired");
});
