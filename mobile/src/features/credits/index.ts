export { useCreditsQuery } from "./hooks";
