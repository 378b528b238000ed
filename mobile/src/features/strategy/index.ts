export const StrategyFormScreen = (): null => null;
export const StrategyResult = (_props: { run: unknown; output?: unknown }): null => null;
