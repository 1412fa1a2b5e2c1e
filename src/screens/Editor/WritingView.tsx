import { useMemo, useState, type ReactElement, type RefObject } from "react";
import { StyleSheet } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useDebounce } from "use-debounce";

import { useContentPadding } from "@/components/ui";
import { SPACING } from "@/themes";

import { BodyField } from "./BodyField";
import { ChordBar } from "./ChordBar";
import { suggestChords } from "./chordSuggestions";
import { useBodyInput } from "./useBodyInput";
import type { SongEditor } from "./useSongEditor";

/** Avoids parsing on each keystroke, and reordering the chords between consecutive taps. */
const SUGGESTION_DEBOUNCE_MS = 800;

interface WritingViewProps {
  editor: SongEditor;
  header: ReactElement;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  hasChordBar: boolean;
  onFocusBody: () => void;
}

/** Scrolls to keep the caret above the keyboard and the chord bar. */
export function WritingView({
  editor,
  header,
  scrollRef,
  hasChordBar,
  onFocusBody,
}: WritingViewProps): ReactElement {
  const contentPadding = useContentPadding();
  const [chordBarHeight, setChordBarHeight] = useState(0);
  const { body, key } = editor.fields;
  const { inputProps, editAtCaret } = useBodyInput(body, (text) =>
    editor.changeField("body", text),
  );
  const [debouncedBody] = useDebounce(body, SUGGESTION_DEBOUNCE_MS);
  const symbols = useMemo(() => suggestChords(debouncedBody, key), [debouncedBody, key]);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(hasChordBar ? chordBarHeight : 0) + SPACING.md}
        disableScrollOnKeyboardHide
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentPadding]}
        // A rotation or a hidden title bar moves the caret without a keyboard event.
        onLayout={() => scrollRef.current?.assureFocusedInputVisible()}
      >
        {header}
        <BodyField {...inputProps} onFocus={onFocusBody} />
      </KeyboardAwareScrollView>
      {hasChordBar && (
        <ChordBar symbols={symbols} onEdit={editAtCaret} onHeightChange={setChordBarHeight} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
