import AsyncStorage from "@react-native-async-storage/async-storage";

// Android stores a row over about 2 MB but cannot read it, which would fail every later `open`.
export const MAX_ITEM_BYTES = 1_800_000;

export function countBytes(value: string): number {
  return new TextEncoder().encode(value).length;
}

async function writeRow(key: string, value: string): Promise<void> {
  const byteCount = countBytes(value);
  if (byteCount > MAX_ITEM_BYTES) {
    throw new Error(`value must have at most ${MAX_ITEM_BYTES} bytes, got ${byteCount}`);
  }
  await AsyncStorage.setItem(key, value);
}

/** Logs a failure, so that a caller need not await `write`. One that does still gets the error. */
function logWriteFailure(write: Promise<void>): Promise<void> {
  write.catch((error: unknown) => console.warn("device storage write failed", error));
  return write;
}

/** One user's items on the device. They are all read at sign-in, so reads are synchronous. */
export class UserStorage {
  private constructor(
    private readonly keyPrefix: string,
    private readonly items: Map<string, string>,
  ) {}

  static async open(userId: string): Promise<UserStorage> {
    const keyPrefix = `user:${userId}:`;
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const items = new Map<string, string>();
    for (const [key, value] of keys.length > 0 ? await AsyncStorage.multiGet(keys) : []) {
      if (value !== null) items.set(key.slice(keyPrefix.length), value);
    }
    return new UserStorage(keyPrefix, items);
  }

  getItem(name: string): string | null {
    return this.items.get(name) ?? null;
  }

  listItems(namePrefix: string): [name: string, value: string][] {
    return [...this.items].filter(([name]) => name.startsWith(namePrefix));
  }

  setItem(name: string, value: string): Promise<void> {
    this.items.set(name, value);
    return logWriteFailure(writeRow(this.keyPrefix + name, value));
  }

  removeItem(name: string): Promise<void> {
    this.items.delete(name);
    return logWriteFailure(AsyncStorage.removeItem(this.keyPrefix + name));
  }

  /** Removes the items whose name contains `namePart`, such as the ID of a deleted project. */
  async removeItems(namePart = ""): Promise<void> {
    const names = [...this.items.keys()].filter((name) => name.includes(namePart));
    await Promise.all(names.map((name) => this.removeItem(name)));
  }
}
