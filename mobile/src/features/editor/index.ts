export const EditorScreen = (): null => null;
export const ChangesScreen = (): null => null;
export const useEditSync = (): void => {};
