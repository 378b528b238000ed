import { create } from "zustand";

import { queryClient, type Schemas } from "@/core/api";
import type { Services } from "@/core/services";
import { CACHE_ITEM_PREFIX, connectOfflineCache } from "@/core/storage/offlineCache";
import { UserStorage } from "@/core/storage/userStorage";

type Credentials = Schemas["SignInResponse"];

export interface Session extends Credentials {
  storage: UserStorage;
  disconnectCache: () => void;
}

interface SessionState {
  session: Session | null;
  /** True when the server ended the last session, which Welcome then explains. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

async function activateSession(credentials: Credentials): Promise<void> {
  const storage = await UserStorage.open(credentials.user.id);
  const disconnectCache = connectOfflineCache(queryClient, storage);
  useSessionStore.setState({
    session: { ...credentials, storage, disconnectCache },
    hasExpired: false,
  });
}

export async function restoreSession({ tokenStore }: Services): Promise<void> {
  // Android recreates its activity, and so the root layout, without restarting JavaScript.
  if (useSessionStore.getState().session) return;
  const value = await tokenStore.readValue();
  if (value) await activateSession(JSON.parse(value) as Credentials);
}

export async function startSession(
  { tokenStore }: Services,
  credentials: Credentials,
): Promise<void> {
  await tokenStore.writeValue(JSON.stringify(credentials));
  await activateSession(credentials);
}

/**
 * Returns the app to Welcome and clears the cache. After a 401 (`expired`), unsynced edits and
 * typed forms wait for the same user; a sign-out erases them too.
 */
export async function endSession(services: Services, cause: "signOut" | "expired"): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  session.disconnectCache();
  useSessionStore.setState({ session: null, hasExpired: cause === "expired" });
  queryClient.clear();
  // One failed deletion must not prevent the others.
  await Promise.allSettled([
    services.tokenStore.deleteValue(),
    session.storage.removeItems(cause === "expired" ? CACHE_ITEM_PREFIX : ""),
  ]);
  services.sharing.deleteSharedFiles();
}
