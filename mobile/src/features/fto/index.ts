export const FtoFormScreen = (): null => null;
export const FtoResult = (_props: { run: unknown; output?: unknown }): null => null;
