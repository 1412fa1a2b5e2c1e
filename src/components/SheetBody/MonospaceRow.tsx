import { Fragment, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { measureText, type PairRow, type PositionedChord, type TabRow } from "@/lib/sheets";
import { createStylesHook, RADII } from "@/themes";

import { ChordSpan, SheetText } from "./SheetText";
import { listTouchTargets } from "./touchTargets";
import type { RowProps } from "./types";

function formatGap(previous: PositionedChord | undefined, chord: PositionedChord): string {
  const startColumn = previous ? previous.column + measureText(previous.text) : 0;
  return "".padEnd(chord.column - startColumn);
}

/**
 * A chord line above lyrics or a staff. The chords are one run of text with buttons behind it:
 * Android rounds glyph widths to pixels, so chords positioned in points would be misaligned.
 */
export function MonospaceRow({
  row,
  metrics,
  onPressChord,
}: RowProps<PairRow | TabRow>): ReactElement {
  const styles = useStyles();
  const { chords } = row;
  const { columnWidth, lineHeight, rowGap } = metrics;
  const text = row.kind === "tab" ? row.lines.join("\n") : row.lyrics;
  const hasLyrics = row.kind === "pair" && text !== "";

  return (
    <View>
      {onPressChord &&
        listTouchTargets(chords, columnWidth).map(({ text: label, symbol, left, right }, index) => (
          <Pressable
            key={index}
            role="button"
            accessibilityLabel={label}
            hitSlop={{ top: rowGap, bottom: text === "" ? rowGap : 0 }}
            onPress={() => onPressChord(symbol)}
            style={({ pressed }) => [
              styles.target,
              { left, width: right - left, maxHeight: rowGap + 2 * lineHeight },
              pressed && styles.pressed,
            ]}
          />
        ))}
      <View style={[styles.lines, !hasLyrics && { paddingBottom: rowGap }]}>
        {chords.length > 0 && (
          <SheetText metrics={metrics} style={{ marginTop: rowGap }}>
            {chords.map((chord, index) => (
              <Fragment key={index}>
                {formatGap(chords[index - 1], chord)}
                <ChordSpan chord={chord} />
              </Fragment>
            ))}
          </SheetText>
        )}
        {text !== "" && (
          <SheetText metrics={metrics} style={row.kind === "tab" && { marginBottom: rowGap }}>
            {text}
          </SheetText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { position: "absolute", top: 0, bottom: 0, borderRadius: RADII.sm },
  pressed: { backgroundColor: colors.accentFill },
  lines: { pointerEvents: "none" },
}));
