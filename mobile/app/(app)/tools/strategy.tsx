export { StrategyFormScreen as default } from "@/features/strategy";
