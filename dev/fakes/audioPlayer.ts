import type { AudioPlayer } from "@/services/types";

export function createFakeAudioPlayer(): AudioPlayer {
  const audio = document.body.appendChild(new Audio());
  return {
    async playWav(wavBytes) {
      URL.revokeObjectURL(audio.src);
      audio.src = URL.createObjectURL(new Blob([wavBytes.slice()], { type: "audio/wav" }));
      await audio.play();
    },
  };
}
