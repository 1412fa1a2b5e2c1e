import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

import type { TokenStore } from "@/services/types";

const TOKEN_KEY = "bearerToken";

/** By default, an iOS backup would restore the token on another device. */
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  readToken: () => getItemAsync(TOKEN_KEY),
  writeToken: (token) => setItemAsync(TOKEN_KEY, token, WRITE_OPTIONS),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
