import type { ReactElement, ReactNode } from "react";

import { CardRow } from "./Card";
import { PageList } from "./PageList";
import { SectionLabel } from "./SectionLabel";

interface CardSection<Item> {
  key: string;
  label: string;
  items: Item[];
}

type ListRow<Item> =
  | { type: "label"; key: string; label: string }
  | { type: "item"; key: string; item: Item; index: number; rowCount: number };

interface SectionedCardListProps<Item> {
  /** A section without items is left out. */
  sections: CardSection<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** A control beside the first section's label. */
  action: ReactNode;
  footer?: ReactElement | null;
}

function flattenSection<Item>(
  { key, label, items }: CardSection<Item>,
  getItemKey: (item: Item) => string,
): ListRow<Item>[] {
  const itemRows = items.map((item, index): ListRow<Item> => {
    return { type: "item", key: `${key}/${getItemKey(item)}`, item, index, rowCount: items.length };
  });
  return items.length === 0 ? [] : [{ type: "label", key, label }, ...itemRows];
}

/** A virtualized list that draws each section as a labelled card. */
export function SectionedCardList<Item>({
  sections,
  getItemKey,
  renderItem,
  action,
  footer,
}: SectionedCardListProps<Item>): ReactElement {
  function renderRow(row: ListRow<Item>, rowIndex: number): ReactElement {
    if (row.type === "label") {
      return <SectionLabel label={row.label}>{rowIndex === 0 && action}</SectionLabel>;
    }
    return (
      <CardRow index={row.index} rowCount={row.rowCount}>
        {renderItem(row.item)}
      </CardRow>
    );
  }

  return (
    <PageList
      data={sections.flatMap((section) => flattenSection(section, getItemKey))}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListFooterComponent={footer}
    />
  );
}
