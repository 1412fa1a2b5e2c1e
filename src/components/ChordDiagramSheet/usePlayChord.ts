import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/ui";
import { useServices } from "@/hooks/useServices";
import { encodeWav, synthesizeChord } from "@/lib/audio";
import type { Instrument } from "@/lib/voicings";

export function usePlayChord(instrument: Instrument): (midiNotes: number[]) => void {
  const { t } = useTranslation("diagrams");
  const { audioPlayer } = useServices();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: (midiNotes: number[]) =>
      audioPlayer.playWav(encodeWav(synthesizeChord(midiNotes, instrument))),
    onError: () => showToast({ message: t("playFailed") }),
  }).mutate;
}
