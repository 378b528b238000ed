export { formatProjectDetails, formatUpdateDate } from "./format";
export { useProjectQuery, useProjectsQuery, useUpdateProjectMutation } from "./hooks";
export { ProjectMenuButton } from "./ProjectMenuButton";
export { ProjectPickerSheet } from "./ProjectPickerSheet";
export { CreateProjectSheet } from "./ProjectTitleSheet";
export { useProjectSearch } from "./useProjectSearch";
