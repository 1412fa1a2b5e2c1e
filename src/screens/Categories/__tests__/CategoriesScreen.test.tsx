import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { pressButton, runAccessibilityAction } from "@testing/actions";
import { renderSongbook } from "@testing/renderApp";
import { buildSong } from "@testing/songs";

import { createCategory } from "@/storage/categories";
import { addFavorites } from "@/storage/favorites";

function listRows() {
  const rows = screen.getAllByLabelText(/^Rename .*,/);
  return rows.map((row) => row.props.accessibilityLabel.replace("Rename ", ""));
}

async function enterName(name) {
  await userEvent.paste(screen.getByLabelText("Category name"), name);
}

beforeEach(async () => {
  await renderSongbook("Favorites", async (database) => {
    await addFavorites(database, [buildSong("Tide")], await createCategory(database, "Gig"));
    await createCategory(database, "Lessons");
  });
  await pressButton("Categories");
});

test("a new category goes last", async () => {
  await pressButton("New category");
  await enterName(" Porch ");
  await pressButton("Create");

  await waitFor(() =>
    expect(listRows()).toEqual(["Gig, 1 song", "Lessons, 0 songs", "Porch, 0 songs"]),
  );
});

test("an empty name is refused beside the field", async () => {
  await pressButton("New category");
  await pressButton("Create");

  expect(screen.getByRole("alert")).toHaveTextContent("Give the category a name.");
});

test("a duplicate name is reported while typing", async () => {
  await pressButton(/^Rename Lessons/);
  await enterName("gig");

  expect(screen.getByRole("alert")).toHaveTextContent(/already have a category/);
});

test("a category can be renamed to its own name in another case", async () => {
  await pressButton(/^Rename Gig/);
  await enterName("GIG");
  await pressButton("Save");

  await waitFor(() => expect(listRows()).toEqual(["GIG, 1 song", "Lessons, 0 songs"]));
});

test("Undo restores a deleted category with its songs", async () => {
  await pressButton("Delete Gig");
  await waitFor(() => expect(listRows()).toEqual(["Lessons, 0 songs"]));
  await pressButton("Undo");

  await waitFor(() => expect(listRows()).toEqual(["Gig, 1 song", "Lessons, 0 songs"]));
});

test("a category can be moved", async () => {
  await runAccessibilityAction("Reorder Lessons", "moveUp");

  await waitFor(() => expect(listRows()).toEqual(["Lessons, 0 songs", "Gig, 1 song"]));
});
