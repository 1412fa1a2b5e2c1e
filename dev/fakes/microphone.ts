import type { Microphone } from "@/services/types";

const BUFFER_INTERVAL_MS = 100;
const BUFFER_SAMPLE_COUNT = 4096;

/** With the browser's processing off, the samples have their true level. */
function captureAudio(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
  });
}

function stopCapture(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

export function createFakeMicrophone(): Microphone {
  return {
    async requestPermission() {
      try {
        stopCapture(await captureAudio());
        return true;
      } catch {
        return false;
      }
    },

    openSystemSettings: () => alert("Allow the microphone in this site’s settings."),

    async openStream(onSamples) {
      const stream = await captureAudio();
      const context = new AudioContext();
      const analyser = new AnalyserNode(context, { fftSize: BUFFER_SAMPLE_COUNT });
      context.createMediaStreamSource(stream).connect(analyser);

      const samples = new Float32Array(BUFFER_SAMPLE_COUNT);
      const timer = setInterval(() => {
        analyser.getFloatTimeDomainData(samples);
        onSamples(samples);
      }, BUFFER_INTERVAL_MS);

      return () => {
        clearInterval(timer);
        stopCapture(stream);
        void context.close();
      };
    },
  };
}
