import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChordDiagramSheet } from "@/components/ChordDiagramSheet";
import { InstrumentSwitch } from "@/components/InstrumentSwitch";
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  PageList,
  Screen,
  SearchField,
  TitleBar,
} from "@/components/ui";
import { useSettings } from "@/hooks/useSettings";
import type { ScreenProps } from "@/navigation/routes";
import { PAGE_MARGIN, SPACING } from "@/themes";

import { ChordCard } from "./ChordCard";
import { listMatchingSymbols, listRootSymbols, ROOTS } from "./chordLibrary";

export function ChordsScreen({ navigation }: ScreenProps<"Chords">): ReactElement {
  const { t } = useTranslation("diagrams");
  const [instrument, setInstrument] = useState(useSettings().instrument);
  const [selectedRoot, setSelectedRoot] = useState<string>(ROOTS[0]);
  const [text, setText] = useState("");
  const [openSymbol, setOpenSymbol] = useState<string | null>(null);

  const isBrowsing = text.trim() === "";
  const symbols = isBrowsing ? listRootSymbols(selectedRoot) : listMatchingSymbols(text);

  function selectRoot(root: string): void {
    setSelectedRoot(root);
    setText("");
  }

  return (
    <Screen>
      <TitleBar title={t("library.title")} onDismiss={navigation.goBack} />
      <View style={styles.controls}>
        <InstrumentSwitch instrument={instrument} onSelect={setInstrument} />
        <SearchField
          accessibilityLabel={t("library.fieldLabel")}
          placeholder={t("library.placeholder")}
          value={text}
          onChangeText={setText}
        />
      </View>
      <View style={styles.roots}>
        <ChipRow>
          {ROOTS.map((root) => (
            <Chip
              key={root}
              label={root}
              isSelected={isBrowsing && root === selectedRoot}
              onPress={() => selectRoot(root)}
            />
          ))}
        </ChipRow>
      </View>
      {symbols.length > 0 ? (
        <PageList
          data={symbols}
          renderItem={({ item }) => (
            <ChordCard symbol={item} instrument={instrument} onPress={() => setOpenSymbol(item)} />
          )}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t("library.unknown.title")}
          message={t("library.unknown.message")}
        >
          <Button label={t("library.unknown.action")} onPress={() => setText("")} />
        </EmptyState>
      )}
      {openSymbol !== null && (
        <ChordDiagramSheet
          symbol={openSymbol}
          initialInstrument={instrument}
          onClose={() => setOpenSymbol(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.xs },
  roots: { paddingVertical: SPACING.sm },
});
