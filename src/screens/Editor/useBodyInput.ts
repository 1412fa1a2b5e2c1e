import { useRef, useState, type Ref } from "react";
import type { TextInput, TextInputProps } from "react-native";

import type { CaretEdit } from "./chordInsertion";

export type BodyInputProps = TextInputProps & { ref: Ref<TextInput> };

interface BodyInput {
  inputProps: BodyInputProps;
  editAtCaret: (edit: CaretEdit) => void;
}

export function useBodyInput(body: string, onChangeBody: (body: string) => void): BodyInput {
  const inputRef = useRef<TextInput>(null);
  const caretIndexRef = useRef(body.length);
  // Set only until the next input event, since a selection that stays controlled lags typing.
  const [selection, setSelection] = useState<TextInputProps["selection"]>();

  return {
    inputProps: {
      ref: inputRef,
      value: body,
      selection,
      onChangeText(text) {
        setSelection(undefined);
        onChangeBody(text);
      },
      onSelectionChange({ nativeEvent }) {
        setSelection(undefined);
        caretIndexRef.current = nativeEvent.selection.start;
      },
    },
    editAtCaret(edit) {
      const { text, caretIndex } = edit({
        text: body,
        caretIndex: Math.min(caretIndexRef.current, body.length),
      });
      inputRef.current?.focus();
      caretIndexRef.current = caretIndex;
      setSelection({ start: caretIndex, end: caretIndex });
      onChangeBody(text);
    },
  };
}
