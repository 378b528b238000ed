export const DiscoveryFormScreen = (): null => null;
export const DiscoveryResult = (_props: { run: unknown; output?: unknown }): null => null;
