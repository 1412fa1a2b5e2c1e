import { useNavigation } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useMemo, useState, type ReactElement } from "react";

import { ChordDiagramSheet } from "@/components/ChordDiagramSheet";
import { SheetBody } from "@/components/SheetBody";
import { TitleBar } from "@/components/ui";
import { useArrangement } from "@/hooks/useArrangement";
import { useSettings } from "@/hooks/useSettings";
import { useShareSong } from "@/hooks/useShareSong";
import { useUpdateSongPrefs } from "@/hooks/useSongPrefs";
import { parseUserSongId, type Song } from "@/lib/songs";
import type { Instrument } from "@/lib/voicings";
import type { SongPrefs } from "@/storage/songPrefs";

import { CapoPicker } from "./CapoPicker";
import { ControlBar } from "./ControlBar";
import { CONTROLS_CLEARANCE, useHasInlineControls } from "./controlMetrics";
import { getSoundingSymbol } from "./getSoundingSymbol";
import { KeyPicker } from "./KeyPicker";
import { ShareMenu } from "./ShareMenu";
import { SheetFooter } from "./SheetFooter";
import { SongActions } from "./SongActions";
import { SongHeader } from "./SongHeader";
import { useAutoscroll } from "./useAutoscroll";
import { useOfferDefaultInstrument } from "./useOfferDefaultInstrument";
import { usePrintSong } from "./usePrintSong";
import { useRecordSongView } from "./useRecordSongView";

interface SongSheetProps {
  song: Song;
  isRemovedFromCatalog: boolean;
  isFavorite: boolean;
  prefs: SongPrefs;
}

export function SongSheet({
  song,
  isRemovedFromCatalog,
  isFavorite,
  prefs,
}: SongSheetProps): ReactElement {
  const navigation = useNavigation();
  const { instrument } = useSettings();
  const hasInlineControls = useHasInlineControls();
  const [openMenu, setOpenMenu] = useState<"key" | "capo" | "share" | null>(null);
  const [diagramSymbol, setDiagramSymbol] = useState<string | null>(null);

  const arrangement = useArrangement(song, prefs);
  const { definitions } = arrangement.sheet;
  const pins = prefs.pinnedVoicings;
  const voicings = useMemo(() => ({ definitions, pins }), [definitions, pins]);

  const updatePrefs = useUpdateSongPrefs(song.songRef);
  const offerDefaultInstrument = useOfferDefaultInstrument();
  const shareSong = useShareSong();
  const printSong = usePrintSong(song, arrangement, voicings);
  // On iOS an open microphone would also silence the diagram's chord sound.
  const autoscroll = useAutoscroll(prefs.scrollSpeed, openMenu !== null || diagramSymbol !== null);
  useRecordSongView(song);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function closeMenu(): void {
    setOpenMenu(null);
  }

  function closeDiagram(diagramInstrument: Instrument): void {
    setDiagramSymbol(null);
    offerDefaultInstrument(diagramInstrument);
  }

  function startSharing(): void {
    if (parseUserSongId(song.songRef) === null) {
      shareSong(song);
    } else {
      setOpenMenu("share");
    }
  }

  const arrangementProps = { arrangement, onChange: updatePrefs };
  const controlBar = (
    <ControlBar
      {...arrangementProps}
      scrollSpeed={prefs.scrollSpeed}
      autoscroll={autoscroll}
      isInline={hasInlineControls}
    />
  );

  return (
    <>
      <TitleBar
        onDismiss={navigation.goBack}
        actions={
          <>
            {hasInlineControls && controlBar}
            <SongActions
              song={song}
              isFavorite={isFavorite}
              onShare={startSharing}
              onPrint={printSong}
            />
          </>
        }
      />
      <SheetBody
        {...autoscroll.scrollProps}
        sheet={arrangement.sheet}
        bottomInset={CONTROLS_CLEARANCE}
        onPressChord={setDiagramSymbol}
        header={
          <SongHeader
            song={song}
            isRemovedFromCatalog={isRemovedFromCatalog}
            arrangement={arrangement}
            voicings={voicings}
            onOpenPicker={setOpenMenu}
            onPressChord={setDiagramSymbol}
          />
        }
      />
      <SheetFooter arrangement={arrangement} autoStopStatus={autoscroll.autoStopStatus}>
        {!hasInlineControls && controlBar}
      </SheetFooter>
      {openMenu === "key" && <KeyPicker {...arrangementProps} onClose={closeMenu} />}
      {openMenu === "capo" && <CapoPicker {...arrangementProps} onClose={closeMenu} />}
      {openMenu === "share" && <ShareMenu song={song} onClose={closeMenu} />}
      {diagramSymbol !== null && (
        <ChordDiagramSheet
          symbol={diagramSymbol}
          soundingSymbol={getSoundingSymbol(diagramSymbol, arrangement)}
          initialInstrument={instrument}
          song={voicings}
          onPinsChange={(pinnedVoicings) => updatePrefs({ pinnedVoicings })}
          onClose={closeDiagram}
        />
      )}
    </>
  );
}
