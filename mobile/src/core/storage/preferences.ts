import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Schemas } from "@/core/api";

export type Appearance = "system" | "light" | "dark";

interface Preferences {
  /** null follows the device's language. */
  language: Schemas["Language"] | null;
  appearance: Appearance;
}

/** Settings of the device, which also apply before sign-in. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, appearance: "system" }), {
    name: "preferences",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
