export { MockExamFormScreen } from "./form/MockExamFormScreen";
export { MockExamResult } from "./result/MockExamResult";
