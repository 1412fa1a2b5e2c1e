import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { advanceTime, createSong, pressButton, typeText } from "@testing/actions";
import { setReadOnly } from "@testing/guestDatabase";
import { renderMySongs } from "@testing/renderApp";

let services;

beforeEach(async () => {
  services = await renderMySongs();
});

function buildFile(name, text) {
  const bytes = new TextEncoder().encode(text);
  return { name, byteCount: bytes.length, readBytes: jest.fn(async () => bytes) };
}

function buildSongFile(title) {
  return buildFile("song.cho", `{title: ${title}}\n{artist: Jo}\n{key: G}\n[G]Row on home`);
}

async function pickFiles(files) {
  services.filePicker.pickFiles.mockResolvedValueOnce(files);
  await pressButton("Import a file");
}

describe("a song's menu", () => {
  beforeEach(async () => {
    await createSong("Tide");
    await pressButton("Back");
    await userEvent.longPress(await screen.findByRole("button", { name: "Tide, My song" }));
  });

  test("opens its Editor", async () => {
    await pressButton("Edit");

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Tide");
  });

  test("shares it", async () => {
    await pressButton("Share");
    await advanceTime(50);

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(expect.stringMatching(/^Tide\n/));
  });

  test("deletes it after a confirmation", async () => {
    await pressButton("Delete song");
    await pressButton("Delete");

    expect(await screen.findByText("Write your first song")).toBeOnTheScreen();
  });
});

test("a long list can be filtered", async () => {
  await pickFiles(Array.from({ length: 11 }, (_, index) => buildSongFile(`Reel ${index}`)));
  await pressButton("Import 11 songs");

  await typeText("Filter songs", "reel 7");

  await screen.findByText("1 song");
  expect(screen.getByText("Reel 7")).toBeOnTheScreen();
});

describe("an import", () => {
  test("shows each song's title, artist, key and first lines", async () => {
    await pickFiles([buildSongFile("Tide")]);

    expect(await screen.findByRole("checkbox", { name: "Tide, Jo, Key G" })).toHaveTextContent(
      /Row on home/,
    );
  });

  test("leaves out a deselected song", async () => {
    await pickFiles([buildSongFile("Tide"), buildSongFile("Ebb")]);
    await userEvent.press(await screen.findByRole("checkbox", { name: /^Tide/ }));

    await pressButton("Import 1 song");

    await screen.findByRole("button", { name: "Ebb, Jo, My song" });
    expect(screen.queryByText("Tide")).toBeNull();
  });

  test("deselects a song that is already in My Songs", async () => {
    await pickFiles([buildSongFile("Tide")]);
    await pressButton("Import 1 song");
    await screen.findByText("1 song");

    await pickFiles([buildSongFile("TIDE")]);

    expect(await screen.findByRole("checkbox", { name: /Already in My Songs/ })).not.toBeChecked();
  });

  test("saves once after a double tap", async () => {
    await pickFiles([buildSongFile("Tide")]);
    const importButton = await screen.findByRole("button", { name: "Import 1 song" });

    fireEvent.press(importButton);
    fireEvent.press(importButton);
    await advanceTime(500);

    expect(await screen.findByText("1 song")).toBeOnTheScreen();
  });

  test("refuses an oversized file without reading it", async () => {
    const file = { ...buildFile("gig.mov", ""), byteCount: 900_000_000 };

    await pickFiles([file]);

    expect(await screen.findByRole("alert")).toHaveTextContent(/gig\.mov.*larger than 2 MB/);
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test("names an unreadable file and still offers the others", async () => {
    const file = buildFile("lost.cho", "");
    file.readBytes.mockRejectedValue(new Error("ENOENT"));

    await pickFiles([file, buildSongFile("Tide")]);

    expect(await screen.findByRole("alert")).toHaveTextContent(/lost\.cho.*couldn’t be opened/);
    expect(screen.getByRole("button", { name: "Import 1 song" })).toBeEnabled();
  });

  test("can be repeated after a failed write", async () => {
    await pickFiles([buildSongFile("Tide")]);
    await setReadOnly(services, true);
    await pressButton("Import 1 song");
    await screen.findByText(/Couldn’t save that/);
    await setReadOnly(services, false);

    await pressButton("Import 1 song");

    expect(await screen.findByText("Imported 1 song")).toBeOnTheScreen();
  });

  test("changes nothing when the picker is cancelled", async () => {
    await pickFiles([]);
    await advanceTime(50);

    expect(screen.getByText("Write your first song")).toBeOnTheScreen();
  });
});
