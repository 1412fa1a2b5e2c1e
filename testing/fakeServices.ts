import { randomUUID } from "node:crypto";

import type { Song } from "@/lib/songs";

import { createFakeCatalog } from "./fakeCatalog";
import { createFakeKeyValueStore, createFakeTokenStore } from "./fakeStores";
import { createInMemorySqlOpener } from "./sqlConnections";

function createFakeConnectivity() {
  const listeners = new Set();
  const connectivity = {
    isOnline: true,
    setOnline(isOnline) {
      connectivity.isOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(connectivity.isOnline);
      return () => listeners.delete(listener);
    },
  };
  return connectivity;
}

function createFakeMicrophone() {
  const microphone = {
    /** The listener of the open stream, or null while it is closed. */
    onSamples: null,
    requestPermission: jest.fn(async () => true),
    openSystemSettings: jest.fn(),
    async openStream(onSamples) {
      microphone.onSamples = onSamples;
      return () => {
        microphone.onSamples = null;
      };
    },
  };
  return microphone;
}

/** A fresh device whose server has `catalogSongs`. Requests fail while it is offline. */
export function createFakeServices(catalogSongs: Song[] = []) {
  const connectivity = createFakeConnectivity();
  const answerRequest = createFakeCatalog(catalogSongs);

  return {
    apiUrl: "https://api.example.com",
    sendRequest: jest.fn(async (request) => {
      if (!connectivity.isOnline) {
        throw new TypeError("Network request failed");
      }
      return answerRequest(request);
    }),
    openSqlConnection: createInMemorySqlOpener(),
    getTime: () => Date.now(),
    generateUuid: () => randomUUID(),
    setNativeTheme: jest.fn(),
    keyValueStore: createFakeKeyValueStore(),
    tokenStore: createFakeTokenStore(),
    connectivity,
    microphone: createFakeMicrophone(),
    audioPlayer: { playWav: jest.fn(async () => {}) },
    printer: { printHtml: jest.fn(async () => {}) },
    shareSheet: { shareText: jest.fn(async () => {}), shareTextFile: jest.fn(async () => {}) },
    filePicker: { pickFiles: jest.fn(async () => []) },
    VideoView: jest.fn(() => null),
  };
}
