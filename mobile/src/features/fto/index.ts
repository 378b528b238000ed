export { FtoFormScreen } from "./FtoFormScreen";
export { FtoResult } from "./FtoResult";
