import Folder from "lucide-react-native/icons/folder";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReorderableCardList } from "@/components/ReorderableCardList";
import { SongbookError } from "@/components/SongbookError";
import { Button, EmptyState, SkeletonRows } from "@/components/ui";
import { useCategories, useDeleteCategory, useMoveCategory } from "@/hooks/useCategories";
import type { Category } from "@/storage/categories";

import { CategoryRow } from "./CategoryRow";

interface CategoryListProps {
  onCreate: () => void;
  onRename: (category: Category) => void;
}

export function CategoryList({ onCreate, onRename }: CategoryListProps): ReactElement {
  const { t } = useTranslation("favorites");
  const { data: categories, isError, refetch } = useCategories();
  const moveCategory = useMoveCategory();
  const deleteCategory = useDeleteCategory();

  if (isError) {
    return <SongbookError onRetry={refetch} />;
  }
  if (!categories) {
    return <SkeletonRows />;
  }
  if (categories.length === 0) {
    return (
      <EmptyState
        icon={Folder}
        title={t("categories.empty.title")}
        message={t("categories.empty.message")}
      >
        <Button icon={Plus} label={t("categories.empty.action")} onPress={onCreate} />
      </EmptyState>
    );
  }
  return (
    <ReorderableCardList
      items={categories}
      getItemName={(category) => category.name}
      onMove={moveCategory}
      renderItem={(category) => (
        <CategoryRow
          category={category}
          onRename={() => onRename(category)}
          onDelete={() => deleteCategory(category)}
        />
      )}
    />
  );
}
