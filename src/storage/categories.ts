import { count, eq } from "drizzle-orm";

import type { Database } from "./database";
import { getNextSortIndex, moveRecord, type Move } from "./ordering";
import { deleteRecords, editRecords, matchLiveRecords, stampInsert, stampUpdate } from "./records";
import { categories, favorites } from "./schema";

export interface CategorySummary {
  id: string;
  name: string;
}

export interface Category extends CategorySummary {
  sortIndex: number;
  songCount: number;
}

/** As `listCategories`, without the song counts, which take longer as the songbook grows. */
export function listCategorySummaries(database: Database): Promise<CategorySummary[]> {
  return database.read((orm) =>
    orm
      .select({ id: categories.id, name: categories.name })
      .from(categories)
      .where(matchLiveRecords(categories))
      .orderBy(categories.sortIndex, categories.id),
  );
}

export function listCategories(database: Database): Promise<Category[]> {
  return database.read((orm) =>
    orm
      .select({
        id: categories.id,
        name: categories.name,
        sortIndex: categories.sortIndex,
        songCount: count(favorites.categoryId),
      })
      .from(categories)
      .leftJoin(favorites, matchLiveRecords(favorites, eq(favorites.categoryId, categories.id)))
      .where(matchLiveRecords(categories))
      .groupBy(categories.id)
      .orderBy(categories.sortIndex, categories.id),
  );
}

/** Appends a category and returns its id. */
export function createCategory(database: Database, name: string): Promise<string> {
  return editRecords(database, ["categories"], async (edit) => {
    const id = database.generateUuid();
    const sortIndex = await getNextSortIndex(edit, categories);
    await edit.orm.insert(categories).values({ id, name, sortIndex, ...stampInsert(edit) });
    return id;
  });
}

export async function renameCategory(database: Database, id: string, name: string): Promise<void> {
  await editRecords(database, ["categories"], (edit) =>
    edit.orm
      .update(categories)
      .set({ name, ...stampUpdate(edit, categories) })
      .where(matchLiveRecords(categories, eq(categories.id, id))),
  );
}

/**
 * Its favorites are not written: a favorite whose category is missing reads as uncategorized, and
 * `restoreCategory` brings them all back.
 */
export function deleteCategory(database: Database, id: string): Promise<void> {
  return editRecords(database, ["categories"], (edit) =>
    deleteRecords(edit, categories, eq(categories.id, id)),
  );
}

export async function restoreCategory(
  database: Database,
  { id, name, sortIndex }: Category,
): Promise<void> {
  await editRecords(database, ["categories"], (edit) =>
    edit.orm
      .update(categories)
      .set({ name, sortIndex, ...stampUpdate(edit, categories) })
      .where(eq(categories.id, id)),
  );
}

export function moveCategory(database: Database, move: Move): Promise<void> {
  return editRecords(database, ["categories"], (edit) => moveRecord(edit, categories, move));
}
