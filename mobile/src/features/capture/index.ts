export const CaptureScreen = (): null => null;
export const AttachmentScreen = (): null => null;
export const AttachmentsSection = (_props: { projectId: string }): null => null;
export const AttachmentSelector = (_props: {
  projectId: string;
  label?: string;
  selectedIds: string[];
  onChange: (ids: string[]) => void;
}): null => null;
