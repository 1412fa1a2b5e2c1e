import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/ui";
import {
  createCategory,
  deleteCategory,
  listCategories,
  listCategorySummaries,
  moveCategory,
  renameCategory,
  restoreCategory,
  type Category,
  type CategorySummary,
} from "@/storage/categories";
import type { Move } from "@/storage/ordering";

import { useDatabaseMutation, useDatabaseQuery, type DatabaseMutation } from "./useDatabase";
import { useOptimisticMove } from "./useOptimisticMove";

const LIST_QUERY_NAME = "categories";

export function useCategories(): UseQueryResult<Category[]> {
  return useDatabaseQuery({
    queryKey: [LIST_QUERY_NAME],
    recordTypes: ["categories", "favorites"],
    read: listCategories,
  });
}

export function useCategorySummaries(): UseQueryResult<CategorySummary[]> {
  return useDatabaseQuery({
    queryKey: ["categorySummaries"],
    recordTypes: ["categories"],
    read: listCategorySummaries,
  });
}

/** The mutation renames the category `categoryId`, or creates one if that is undefined. */
export function useSaveCategoryName(
  categoryId: string | undefined,
  onSaved: (category: CategorySummary) => void,
): DatabaseMutation<string, CategorySummary> {
  return useDatabaseMutation(async (database, name: string) => {
    if (categoryId === undefined) {
      return { id: await createCategory(database, name), name };
    }
    await renameCategory(database, categoryId, name);
    return { id: categoryId, name };
  }, onSaved);
}

/** Returns the function that deletes a category and offers to undo it. */
export function useDeleteCategory(): (category: Category) => void {
  const { t } = useTranslation(["favorites", "common"]);
  const showToast = useShowToast();
  const restoration = useDatabaseMutation(restoreCategory);

  return useDatabaseMutation(
    (database, category: Category) => deleteCategory(database, category.id),
    (_result, category) =>
      showToast({
        message: t("categories.deleted", { name: category.name, count: category.songCount }),
        action: { label: t("common:undo"), onPress: () => restoration.mutate(category) },
      }),
  ).mutate;
}

export function useMoveCategory(): (move: Move) => void {
  return useOptimisticMove(LIST_QUERY_NAME, moveCategory);
}
