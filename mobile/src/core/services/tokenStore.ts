import * as SecureStore from "expo-secure-store";

/** Keeps one secret string: the serialized session. */
export interface TokenStore {
  readValue: () => Promise<string | null>;
  writeValue: (value: string) => Promise<void>;
  deleteValue: () => Promise<void>;
}

const KEY = "session";
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readValue: () => SecureStore.getItemAsync(KEY, OPTIONS),
  writeValue: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
  deleteValue: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
