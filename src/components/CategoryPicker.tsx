import Folder from "lucide-react-native/icons/folder";
import Plus from "lucide-react-native/icons/plus";
import Star from "lucide-react-native/icons/star";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCategories } from "@/hooks/useCategories";
import type { CategorySummary } from "@/storage/categories";

import { CategoryNameForm } from "./CategoryNameForm";
import { BottomSheet, Button, Card, MenuRow } from "./ui";

interface CategoryPickerProps {
  title: string;
  /** Null marks "No category", and undefined marks nothing. */
  selectedId?: string | null;
  /** Not called for the choice that is already marked. */
  onSelect: (category: CategorySummary | null) => void;
  onClose: () => void;
}

/** A bottom sheet that chooses a category or creates one, and then closes. */
export function CategoryPicker({
  title,
  selectedId,
  onSelect,
  onClose,
}: CategoryPickerProps): ReactElement {
  const { t } = useTranslation(["favorites", "common"]);
  const { data: categories = [] } = useCategories();
  const [isCreating, setIsCreating] = useState(false);

  function selectCategory(category: CategorySummary | null): void {
    if ((category?.id ?? null) !== selectedId) {
      onSelect(category);
    }
    onClose();
  }

  if (isCreating) {
    return (
      <BottomSheet title={t("categories.new")} onClose={onClose}>
        <CategoryNameForm onSaved={selectCategory} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Card>
        <MenuRow
          icon={Star}
          label={t("categories.none")}
          isSelected={selectedId === null}
          onPress={() => selectCategory(null)}
        />
        {categories.map((category) => (
          <MenuRow
            key={category.id}
            icon={Folder}
            label={category.name}
            detail={t("common:songCount", { count: category.songCount })}
            isSelected={category.id === selectedId}
            onPress={() => selectCategory(category)}
          />
        ))}
      </Card>
      <Button
        variant="outline"
        icon={Plus}
        label={t("categories.new")}
        onPress={() => setIsCreating(true)}
      />
    </BottomSheet>
  );
}
