export { ProjectScreen as default } from "@/features/project-view";
