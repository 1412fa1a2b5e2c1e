import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import ReorderableList, { type ReorderableListReorderEvent } from "react-native-reorderable-list";

import { CardRow, playSelectionHaptic, useContentPadding } from "@/components/ui";
import type { Move } from "@/storage/ordering";

import { DragHandle } from "./DragHandle";
import { useDragGesture } from "./useDragGesture";
import { useDropHandlers } from "./useDropHandlers";

interface ReorderableCardListProps<Item> {
  items: Item[];
  getItemName: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  onMove: (move: Move) => void;
  canReorder?: boolean;
  header?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualized card whose rows each end in a drag handle. */
export function ReorderableCardList<Item extends { id: string }>({
  items,
  getItemName,
  renderItem,
  onMove,
  canReorder = true,
  header,
  onEndReached,
}: ReorderableCardListProps<Item>): ReactElement {
  const contentPadding = useContentPadding();
  const { panGesture, isPointerDown } = useDragGesture();
  const { keyVersion, ...dropHandlers } = useDropHandlers(moveItem);

  function moveItem({ from, to }: ReorderableListReorderEvent): void {
    const item = items[from];
    const target = items[to];
    if (item && target) {
      playSelectionHaptic();
      onMove({ id: item.id, side: from < to ? "after" : "before", targetId: target.id });
    }
  }

  function renderRow(item: Item, index: number): ReactElement {
    const position = { index, rowCount: items.length };
    return (
      <CardRow {...position}>
        <View style={styles.row}>
          <View style={styles.content}>{renderItem(item)}</View>
          {canReorder && (
            <DragHandle
              {...position}
              itemName={getItemName(item)}
              isPointerDown={isPointerDown}
              onReorder={moveItem}
            />
          )}
        </View>
      </CardRow>
    );
  }

  return (
    <ReorderableList
      {...dropHandlers}
      data={items}
      keyExtractor={(item) => `${keyVersion}/${item.id}`}
      renderItem={({ item, index }) => renderRow(item, index)}
      panGesture={panGesture}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  content: { flex: 1 },
});
