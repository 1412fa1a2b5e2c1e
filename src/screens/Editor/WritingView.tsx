import { useState, type ReactElement, type RefObject } from "react";
import { StyleSheet } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { useContentPadding } from "@/components/ui";
import { SPACING } from "@/themes";

import { BodyField } from "./BodyField";
import { ChordBar } from "./ChordBar";
import { useBodyInput } from "./useBodyInput";
import type { SongEditor } from "./useSongEditor";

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
  const { inputProps, editAtCaret } = useBodyInput(editor.fields.body, (body) =>
    editor.changeField("body", body),
  );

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
        <ChordBar fields={editor.fields} onEdit={editAtCaret} onHeightChange={setChordBarHeight} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
