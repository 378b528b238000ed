export { DiscoveryFormScreen } from "./DiscoveryFormScreen";
export { DiscoveryResult } from "./DiscoveryResult";
