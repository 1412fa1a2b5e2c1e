import { openTestDatabase, START_TIME } from "@testing/database";
import { createInMemorySqlOpener } from "@testing/sqlConnections";

import { createCategory, deleteCategory, listCategories, renameCategory } from "../categories";
import { migrateDatabase } from "../migrate";
import { editRecords } from "../records";
import { categories, syncState } from "../schema";

const CREATE_TABLE = "CREATE TABLE songs (title text)";
const ADD_COLUMN = "ALTER TABLE songs ADD artist text DEFAULT 'Unknown'";

async function openVersionOneFile() {
  const connection = await createInMemorySqlOpener()("test.db");
  await migrateDatabase(connection, [CREATE_TABLE]);
  await connection.executeStatement("INSERT INTO songs VALUES ('Tide')", []);
  return connection;
}

async function readCategoryRow(database) {
  const [row] = await database.read((orm) => orm.select().from(categories));
  return row;
}

describe("migrations", () => {
  test("apply only the missing scripts and keep the rows", async () => {
    const connection = await openVersionOneFile();

    await migrateDatabase(connection, [CREATE_TABLE, ADD_COLUMN]);

    expect(await connection.executeStatement("SELECT * FROM songs", [])).toEqual([
      ["Tide", "Unknown"],
    ]);
  });

  test("leave the file unchanged when a script fails", async () => {
    const connection = await openVersionOneFile();

    await expect(
      migrateDatabase(connection, [CREATE_TABLE, ADD_COLUMN, "INVALID"]),
    ).rejects.toThrow("syntax error");

    expect(await connection.executeStatement("SELECT * FROM songs", [])).toEqual([["Tide"]]);
  });

  test("refuse a file from a later release", async () => {
    const connection = await openVersionOneFile();

    await expect(migrateDatabase(connection, [])).rejects.toThrow("Schema version 1 is newer");
  });
});

describe("transactions", () => {
  test("a failed edit stores nothing", async () => {
    const { database } = await openTestDatabase();

    const edit = editRecords(database, ["categories"], async ({ orm }) => {
      await orm.insert(categories).values({ id: "a", name: "Gig", updatedAt: 1 });
      throw new Error("disk full");
    });

    await expect(edit).rejects.toThrow("disk full");
    expect(await listCategories(database)).toEqual([]);
  });

  test("a full disk is reported as such, although SQLite has already rolled back", async () => {
    const { database } = await openTestDatabase();
    await database.read((orm) => orm.run("PRAGMA max_page_count = 1"));

    await expect(createCategory(database, "a".repeat(10_000))).rejects.toMatchObject({
      cause: { message: "database or disk is full" },
    });
  });

  test("overlapping edits all commit", async () => {
    const { database } = await openTestDatabase();

    await Promise.all([createCategory(database, "Gig"), createCategory(database, "Choir")]);

    expect(await listCategories(database)).toMatchObject([{ name: "Gig" }, { name: "Choir" }]);
  });

  test("subscribers receive the changed record types", async () => {
    const { database } = await openTestDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await createCategory(database, "Gig");

    expect(listener.mock.calls).toEqual([[{ recordTypes: ["categories"], isLocalEdit: true }]]);
  });
});

describe("an edit", () => {
  test("marks its record pending", async () => {
    const { database } = await openTestDatabase();

    await createCategory(database, "Gig");

    expect(await readCategoryRow(database)).toMatchObject({ isPending: true });
  });

  test("is stamped by the server's clock", async () => {
    const { database } = await openTestDatabase();
    await editRecords(database, [], ({ orm }) =>
      orm.insert(syncState).values({ id: 1, clockOffsetMs: 5000 }),
    );

    await createCategory(database, "Gig");

    expect(await readCategoryRow(database)).toMatchObject({ updatedAt: START_TIME + 5000 });
  });

  test("is newer than the previous one after the clock goes back", async () => {
    const { database, clock } = await openTestDatabase();
    const id = await createCategory(database, "Gig");
    clock.time -= 60_000;

    await renameCategory(database, id, "Choir");

    expect(await readCategoryRow(database)).toMatchObject({ updatedAt: START_TIME + 1 });
  });

  test("that deletes leaves a tombstone without the payload", async () => {
    const { database } = await openTestDatabase();

    await deleteCategory(database, await createCategory(database, "Gig"));

    expect(await readCategoryRow(database)).toMatchObject({
      deleted: true,
      isPending: true,
      name: "",
    });
  });
});
