import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChordDiagramSheet } from "@/components/ChordDiagramSheet";
import { SheetBody } from "@/components/SheetBody";
import { Text } from "@/components/ui";
import { useSettings } from "@/hooks/useSettings";
import { parseSheet } from "@/lib/sheets";
import { PAGE_MARGIN, SPACING } from "@/themes";

interface SongPreviewProps {
  body: string;
  header: ReactElement;
}

export function SongPreview({ body, header }: SongPreviewProps): ReactElement {
  const { t } = useTranslation("mySongs");
  const { instrument } = useSettings();
  const [chordSymbol, setChordSymbol] = useState<string | null>(null);
  const sheet = useMemo(() => parseSheet(body), [body]);
  const songVoicings = useMemo(() => ({ definitions: sheet.definitions, pins: [] }), [sheet]);

  const listHeader = (
    <View style={styles.header}>
      {header}
      {sheet.lines.length === 0 && (
        <Text color="labelSecondary" align="center" style={styles.emptyMessage}>
          {t("editor.emptyPreview")}
        </Text>
      )}
    </View>
  );

  return (
    <>
      <SheetBody sheet={sheet} header={listHeader} onPressChord={setChordSymbol} />
      {chordSymbol !== null && (
        <ChordDiagramSheet
          symbol={chordSymbol}
          initialInstrument={instrument}
          song={songVoicings}
          onClose={() => setChordSymbol(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PAGE_MARGIN },
  emptyMessage: { padding: SPACING.xxl },
});
