export { ProjectDescriptionScreen } from "./ProjectDescriptionScreen";
export { ProjectScreen } from "./ProjectScreen";
export { ProjectsScreen } from "./ProjectsScreen";
