import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";

import { useContentPadding } from "./Screen";

/** The correction would hide rows that are added at the top, and would conflict with autoscroll. */
const NO_OFFSET_CORRECTION = { disabled: true };

type PageListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A virtualized list with the page margins, whose rows can be pressed while the keyboard is open. */
export function PageList<Item>(props: PageListProps<Item>): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <FlashList
      maintainVisibleContentPosition={NO_OFFSET_CORRECTION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
      {...props}
    />
  );
}
