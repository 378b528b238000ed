export { ChangesScreen as default } from "@/features/editor";
