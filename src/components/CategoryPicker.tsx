import Folder from "lucide-react-native/icons/folder";
import Plus from "lucide-react-native/icons/plus";
import Star from "lucide-react-native/icons/star";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCategories } from "@/hooks/useCategories";
import type { CategorySummary } from "@/storage/categories";

import { CategoryNameForm } from "./CategoryNameForm";
import { Button, Card, MenuRow } from "./ui";

interface CategoryPickerProps {
  /** Null marks "No category", and undefined marks nothing. */
  selectedId?: string | null;
  onSelect: (category: CategorySummary | null) => void;
}

/** Chooses a category or creates one. Must be rendered inside a `BottomSheet`. */
export function CategoryPicker({ selectedId, onSelect }: CategoryPickerProps): ReactElement {
  const { t } = useTranslation(["favorites", "common"]);
  const { data: categories = [] } = useCategories();
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) {
    return <CategoryNameForm onSaved={onSelect} />;
  }
  return (
    <>
      <Card>
        <MenuRow
          icon={Star}
          label={t("categories.none")}
          isSelected={selectedId === null}
          onPress={() => onSelect(null)}
        />
        {categories.map((category) => (
          <MenuRow
            key={category.id}
            icon={Folder}
            label={category.name}
            detail={t("common:songCount", { count: category.songCount })}
            isSelected={category.id === selectedId}
            onPress={() => onSelect(category)}
          />
        ))}
      </Card>
      <Button
        variant="outline"
        icon={Plus}
        label={t("categories.new")}
        onPress={() => setIsCreating(true)}
      />
    </>
  );
}
