import AsyncStorage from "@react-native-async-storage/async-storage";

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
    return AsyncStorage.setItem(this.keyPrefix + name, value);
  }

  removeItem(name: string): Promise<void> {
    this.items.delete(name);
    return AsyncStorage.removeItem(this.keyPrefix + name);
  }

  /** Removes the items whose name contains `namePart`, such as the ID of a deleted project. */
  async removeItems(namePart = ""): Promise<void> {
    const names = [...this.items.keys()].filter((name) => name.includes(namePart));
    await Promise.all(names.map((name) => this.removeItem(name)));
  }
}
