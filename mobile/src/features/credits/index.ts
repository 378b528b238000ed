export { CreditsScreen } from "./CreditsScreen";
export { formatNextExpiry, isExpiringSoon } from "./expiry";
export { useCreditsQuery } from "./hooks";
