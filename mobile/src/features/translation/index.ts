export const TranslationFormScreen = (): null => null;
export const TranslationResult = (_props: { run: unknown; output?: unknown }): null => null;
