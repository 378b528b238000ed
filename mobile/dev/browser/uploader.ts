export { nativeUploader as browserUploader } from "@/core/services/uploader";
