import { createContext, use } from "react";

import type { Session } from "./session";

export { endSession, restoreSession, type Session, startSession, useSessionStore } from "./session";

export const SessionContext = createContext<Session | null>(null);

/** The signed-in user and their storage on the device. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession must be called inside SessionContext");
  return session;
}
