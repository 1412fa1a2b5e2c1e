import type { ComponentType } from "react";

export type Unsubscribe = () => void;

export type SqlValue = string | number | Uint8Array | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Microphone {
  /** Prompts if the system still allows it, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Opens the system settings, where the user can grant a denied permission. */
  openSystemSettings(): void;
  /** Delivers mono samples in -1..1 about every 100 ms, until the returned function is called. */
  openStream(onSamples: (samples: Float32Array) => void): Promise<Unsubscribe>;
}

export interface AudioPlayer {
  /** Starts `wavBytes`, replacing any sound that is still playing. */
  playWav(wavBytes: Uint8Array): Promise<void>;
}

export interface Printer {
  /** Opens the system print dialog. Resolves also when the user cancels it. */
  printHtml(html: string): Promise<void>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareTextFile(fileName: string, text: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to no files when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}

export interface VideoViewProps {
  embedUrl: string;
  onReady: () => void;
  onError: () => void;
}

/** Every device capability that the app uses. An entry point passes it to `App`. */
export interface Services {
  apiUrl: string;
  sendRequest(request: Request): Promise<Response>;
  openSqlConnection(fileName: string): Promise<SqlConnection>;
  /** The device's clock, in milliseconds since the Unix epoch. */
  getTime(): number;
  generateUuid(): string;
  /** Sets the color scheme of the system's own dialogs, menus and scroll indicators. */
  setNativeTheme(theme: "system" | "light" | "dark"): void;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  microphone: Microphone;
  audioPlayer: AudioPlayer;
  printer: Printer;
  shareSheet: ShareSheet;
  filePicker: FilePicker;
  VideoView: ComponentType<VideoViewProps>;
}
