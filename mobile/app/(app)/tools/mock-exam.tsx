export { MockExamFormScreen as default } from "@/features/mock-exam";
