export { AttachmentScreen as default } from "@/features/capture";
