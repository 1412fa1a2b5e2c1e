import type { TokenStore } from "@/services/types";

const TOKEN_KEY = "bearerToken";

export function createFakeTokenStore(): TokenStore {
  return {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  };
}
