import { screen, waitFor } from "@testing-library/react-native";
import { createSong, pressButton } from "@testing/actions";
import { renderMySongs, renderSheet } from "@testing/renderApp";

async function renderOwnSong() {
  const services = await renderMySongs();
  await createSong("Driftwood", "[C]Washed ashore");
  await pressButton("Transpose up");
  return services;
}

test("an own song is shared as transposed text", async () => {
  const { shareSheet } = await renderOwnSong();
  await pressButton("Share");

  await pressButton(/^Share as text/);

  await waitFor(() =>
    expect(shareSheet.shareText).toHaveBeenCalledWith("Driftwood\nKey C#\n\nC#\nWashed ashore"),
  );
});

test("an own song is shared as written in a ChordPro file", async () => {
  const { shareSheet } = await renderOwnSong();
  await pressButton("Share");

  await pressButton(/^Share as a ChordPro file/);

  expect(shareSheet.shareTextFile).toHaveBeenCalledWith(
    "Driftwood.cho",
    "{title: Driftwood}\n\n[C]Washed ashore\n",
  );
});

test("a failed share is reported", async () => {
  const { shareSheet } = await renderSheet();
  shareSheet.shareText.mockRejectedValue(new Error("Unable to open the share dialog"));

  await pressButton("Share");

  expect(await screen.findByText(/^Couldn’t share/)).toBeOnTheScreen();
});

test("the printed page states the key, the capo and the tuning", async () => {
  const { printer } = await renderSheet({ body: "{capo: 2}\n[G]la" }, { guitarTuningId: "dropD" });

  await pressButton("Print or save as PDF");

  expect(printer.printHtml).toHaveBeenCalledWith(
    expect.stringContaining("Key A · Capo 2 · G shapes · Drop D tuning"),
  );
});

test("a second press does not print while the dialog is open", async () => {
  const { printer } = await renderSheet();
  printer.printHtml.mockReturnValue(new Promise(() => {}));

  await pressButton("Print or save as PDF");
  await pressButton("Print or save as PDF");

  expect(printer.printHtml).toHaveBeenCalledTimes(1);
});

test("a failed print is reported", async () => {
  const { printer } = await renderSheet();
  printer.printHtml.mockRejectedValue(new Error("The PDF was not rendered"));

  await pressButton("Print or save as PDF");

  expect(await screen.findByText(/^Couldn’t open the print dialog/)).toBeOnTheScreen();
});
