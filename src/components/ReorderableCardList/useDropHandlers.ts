import { useCallback, useState } from "react";
import type { ReorderableListReorderEvent } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import { useDebouncedCallback } from "use-debounce";

/** Longer than the list's drop animation, which takes 200 ms. */
const REORDER_TIMEOUT_MS = 400;

type DropHandler = (event: ReorderableListReorderEvent) => void;

interface DropHandlers {
  /** Belongs in each row's key: a change remounts the rows, which clears their drag offsets. */
  keyVersion: number;
  onDragEnd: DropHandler;
  onReorder: DropHandler;
}

/**
 * Calls `onDrop` once for each drop that moves a row. The list calls `onReorder` when its drop
 * animation ends, and so never for a row released exactly at its new offset; a timeout covers that.
 */
export function useDropHandlers(onDrop: DropHandler): DropHandlers {
  const [keyVersion, setKeyVersion] = useState(0);

  const dropAfterTimeout = useDebouncedCallback<DropHandler>((event) => {
    setKeyVersion(keyVersion + 1);
    onDrop(event);
  }, REORDER_TIMEOUT_MS);

  const onDragEnd = useCallback<DropHandler>(
    (event) => {
      "worklet";
      if (event.from !== event.to) {
        scheduleOnRN(dropAfterTimeout, event);
      }
    },
    [dropAfterTimeout],
  );

  function onReorder(event: ReorderableListReorderEvent): void {
    if (dropAfterTimeout.isPending()) {
      dropAfterTimeout.cancel();
      onDrop(event);
    }
  }

  return { keyVersion, onDragEnd, onReorder };
}
