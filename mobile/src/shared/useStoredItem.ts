import { useState } from "react";

import { useSession } from "@/core/auth";

/**
 * State that is written to the user's device storage at every change. Setting null removes the
 * item. The item is read only on mount, so `itemName` must not change.
 */
export function useStoredItem(
  itemName: string,
): [value: string | null, setValue: (value: string | null) => void] {
  const { storage } = useSession();
  const [value, setValue] = useState(() => storage.getItem(itemName));

  function storeValue(nextValue: string | null): void {
    setValue(nextValue);
    if (nextValue === null) void storage.removeItem(itemName);
    else void storage.setItem(itemName, nextValue);
  }

  return [value, storeValue];
}
