import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { CropStep } from "./crop/CropStep";
import { decodeImage, type LocalImage } from "./crop/images";
import type { LocalFile } from "./pickers";
import { ReviewStep } from "./review/ReviewStep";
import { SourceStep } from "./SourceStep";
import { useTemporaryFiles } from "./useTemporaryFiles";
import { useUpload } from "./useUpload";

/** Steps: choose a source, crop an image, upload, and review the extracted text. */
export function CaptureScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const upload = useUpload(projectId);
  const addTemporaryFile = useTemporaryFiles();
  const [image, setImage] = useState<LocalImage | null>(null);

  function startCropping(nextImage: LocalImage): void {
    addTemporaryFile(nextImage);
    setImage(nextImage);
  }

  function startUpload(file: LocalFile): void {
    addTemporaryFile(file);
    setImage(null);
    upload.start(file);
  }

  async function acceptFile(file: LocalFile): Promise<void> {
    addTemporaryFile(file);
    if (!file.mediaType?.startsWith("image/")) return startUpload(file);
    // The server converts an image that the device cannot decode, or names the cause.
    await decodeImage(file).then(startCropping, () => startUpload(file));
  }

  if (upload.attachment) {
    return <ReviewStep uploadedAttachment={upload.attachment} onDiscarded={upload.reset} />;
  }
  if (image) {
    return (
      <CropStep
        image={image}
        onRotated={startCropping}
        onCropped={startUpload}
        onCancel={() => setImage(null)}
      />
    );
  }
  return <SourceStep projectId={projectId} upload={upload} onPicked={acceptFile} />;
}
