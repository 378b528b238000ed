export type Uploader = object;
export const nativeUploader: Uploader = {};
