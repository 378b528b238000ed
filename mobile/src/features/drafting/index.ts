export { DraftingFormScreen } from "./DraftingFormScreen";
export const DraftingResult = (_props: { run: unknown }): null => null;
