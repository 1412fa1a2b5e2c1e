export interface SongFields {
  title: string;
  artist: string | null;
  key: string | null;
  body: string;
}

export type FileRefusal =
  | { reason: "empty" | "notText" }
  /** `limit` is in bytes for `fileTooLarge`, and otherwise in characters. */
  | { reason: "fileTooLarge" | "bodyTooLong" | "titleTooLong" | "artistTooLong"; limit: number };

export type SongFileResult =
  | { status: "read"; songs: SongFields[] }
  | { status: "refused"; refusal: FileRefusal };
