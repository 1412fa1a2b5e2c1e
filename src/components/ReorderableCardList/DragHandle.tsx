import Menu from "lucide-react-native/icons/menu";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import {
  useReorderableDrag,
  type ReorderableListReorderEvent,
} from "react-native-reorderable-list";

import { Icon, playSelectionHaptic } from "@/components/ui";
import { MIN_TOUCH_TARGET } from "@/themes";

interface DragHandleProps {
  itemName: string;
  index: number;
  rowCount: number;
  isPointerDown: SharedValue<boolean>;
  /** Called for a screen reader's actions. A drag reports to the list itself. */
  onReorder: (event: ReorderableListReorderEvent) => void;
}

export function DragHandle({
  itemName,
  index,
  rowCount,
  isPointerDown,
  onReorder,
}: DragHandleProps): ReactElement {
  const { t } = useTranslation("favorites");
  const startDrag = useReorderableDrag();
  const actions = [
    { name: "moveUp", label: t("reorder.moveUp"), targetIndex: index - 1 },
    { name: "moveDown", label: t("reorder.moveDown"), targetIndex: index + 1 },
  ].filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < rowCount);

  function handleTouchStart(): void {
    // The list would never end a drag that starts after the finger has lifted.
    if (isPointerDown.get()) {
      playSelectionHaptic();
      startDrag();
    }
  }

  function runAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = actions.find(({ name }) => name === nativeEvent.actionName);
    if (action) {
      onReorder({ from: index, to: action.targetIndex });
      const position = action.targetIndex + 1;
      AccessibilityInfo.announceForAccessibility(t("reorder.moved", { position }));
    }
  }

  return (
    <View
      accessible
      role="button"
      accessibilityLabel={t("reorder.label", { name: itemName })}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={runAction}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouchStart}
      onResponderTerminationRequest={() => false}
      style={styles.handle}
    >
      <Icon icon={Menu} color="labelSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
});
