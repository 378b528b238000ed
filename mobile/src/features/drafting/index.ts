export { DraftingFormScreen } from "./DraftingFormScreen";
export { DraftingResult } from "./DraftingResult";
