export { encodeWav } from "./encodeWav";
export { synthesizeChord } from "./synthesizeChord";
