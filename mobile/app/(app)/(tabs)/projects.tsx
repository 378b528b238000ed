export { ProjectsScreen as default } from "@/features/project-view";
