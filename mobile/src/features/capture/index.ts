export { AttachmentScreen } from "./AttachmentScreen";
export { AttachmentSelector } from "./AttachmentSelector";
export { AttachmentsSection } from "./AttachmentsSection";
export { CaptureScreen } from "./CaptureScreen";
export { useAttachmentsQuery } from "./hooks";
