export { TranslationFormScreen } from "./form/TranslationFormScreen";
export { TranslationResult } from "./result/TranslationResult";
