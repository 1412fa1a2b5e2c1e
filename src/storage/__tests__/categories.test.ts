import { openTestDatabase } from "@testing/database";
import { buildSong } from "@testing/songs";

import {
  createCategory,
  deleteCategory,
  listCategories,
  moveCategory,
  restoreCategory,
} from "../categories";
import { addFavorites, listFavorites } from "../favorites";

let database;
let gigId;

beforeEach(async () => {
  ({ database } = await openTestDatabase());
  gigId = await createCategory(database, "Gig");
  await addFavorites(database, [buildSong("A"), buildSong("B")], gigId);
});

test("each category counts its songs", async () => {
  await createCategory(database, "Choir");

  expect(await listCategories(database)).toMatchObject([
    { name: "Gig", songCount: 2 },
    { name: "Choir", songCount: 0 },
  ]);
});

test("deleting a category leaves its songs uncategorized", async () => {
  await deleteCategory(database, gigId);

  expect(await listFavorites(database, { sortOrder: "custom", limit: 10 })).toMatchObject([
    { title: "A", categoryId: null },
    { title: "B", categoryId: null },
  ]);
});

test("a restored category has its songs again", async () => {
  const [category] = await listCategories(database);
  await deleteCategory(database, gigId);

  await restoreCategory(database, category);

  expect(await listCategories(database)).toMatchObject([{ name: "Gig", songCount: 2 }]);
});

test("a category can be moved", async () => {
  const choirId = await createCategory(database, "Choir");

  await moveCategory(database, { id: choirId, side: "before", targetId: gigId });

  expect(await listCategories(database)).toMatchObject([{ name: "Choir" }, { name: "Gig" }]);
});
