export const MockExamFormScreen = (): null => null;
export const MockExamResult = (_props: { run: unknown; output?: unknown }): null => null;
