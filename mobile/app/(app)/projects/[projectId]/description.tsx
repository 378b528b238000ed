export { ProjectDescriptionScreen as default } from "@/features/project-view";
