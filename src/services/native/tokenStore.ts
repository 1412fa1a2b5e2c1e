import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import type { TokenStore } from "@/services/types";

const TOKEN_KEY = "bearerToken";

export const tokenStore: TokenStore = {
  readToken: () => getItemAsync(TOKEN_KEY),
  writeToken: (token) => setItemAsync(TOKEN_KEY, token),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
