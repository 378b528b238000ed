export { StrategyFormScreen } from "./StrategyFormScreen";
export { StrategyResult } from "./StrategyResult";
