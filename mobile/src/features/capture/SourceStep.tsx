import { useMutation } from "@tanstack/react-query";
import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import FileUp from "lucide-react-native/icons/file-up";
import ImageOff from "lucide-react-native/icons/image-off";
import Images from "lucide-react-native/icons/images";
import Paperclip from "lucide-react-native/icons/paperclip";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { useClientConfig } from "@/core/config/clientConfig";
import { useServices } from "@/core/services";
import type { PhotoSource } from "@/core/services/uploader";
import { spacing } from "@/core/theme";
import {
  Button,
  Column,
  DisabledReason,
  InlineError,
  ListRow,
  NavigationBar,
  Notice,
  Screen,
  ScrollBody,
  useOfflineReason,
} from "@/shared/components";

import { MEGABYTE } from "./format";
import { useAttachmentsQuery } from "./hooks";
import { IconTile } from "./IconTile";
import { type FileSource, type LocalFile, pickFile } from "./pickers";
import { UploadCard } from "./UploadCard";
import type { Upload } from "./useUpload";

const SOURCES = [
  { source: "camera", icon: Camera },
  { source: "library", icon: Images },
  { source: "file", icon: FileUp },
] as const;

interface SourceStepProps {
  projectId: string;
  upload: Upload;
  onPicked: (file: LocalFile) => Promise<void>;
}

export function SourceStep({ projectId, upload, onPicked }: SourceStepProps): ReactNode {
  const { t } = useTranslation();
  const { uploader } = useServices();
  const { maxAttachmentBytes, maxAttachmentCount } = useClientConfig().limits;
  const offlineReason = useOfflineReason();
  const isAtLimit = (useAttachmentsQuery(projectId).data?.length ?? 0) >= maxAttachmentCount;
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function pickFromSource(source: FileSource): Promise<void> {
    upload.reset();
    if (source !== "file" && !(await uploader.requestAccess(source))) {
      return setDeniedSource(source);
    }
    if (source === deniedSource) setDeniedSource(null);
    const file = await pickFile(source);
    if (file) await onPicked(file);
  }
  const pickMutation = useMutation({ mutationFn: pickFromSource });

  return (
    <Screen header={<NavigationBar isModal title={t("capture.add")} />}>
      <ScrollBody style={{ paddingTop: spacing.sm, gap: spacing.sm }}>
        {deniedSource && <PermissionNotice source={deniedSource} />}
        {isAtLimit && (
          <Notice
            icon={Paperclip}
            tone="warning"
            title={t("capture.limitReached")}
            message={t("capture.errors.too_many_attachments", { limit: maxAttachmentCount })}
          />
        )}
        <Column>
          {SOURCES.map(({ source, icon }) => (
            <ListRow
              key={source}
              title={t(`capture.sources.${source}.title`)}
              subtitle={t(`capture.sources.${source}.hint`, {
                limit: maxAttachmentBytes / MEGABYTE,
              })}
              leading={
                <IconTile
                  icon={icon}
                  isBusy={pickMutation.isPending && pickMutation.variables === source}
                />
              }
              hasChevron
              disabled={!!offlineReason || isAtLimit || upload.isPending || pickMutation.isPending}
              onPress={() => pickMutation.mutate(source)}
            />
          ))}
          <UploadCard upload={upload} />
        </Column>
        <DisabledReason reason={offlineReason} />
        <InlineError
          error={pickMutation.isError && t(`capture.sources.${pickMutation.variables}.failed`)}
        />
      </ScrollBody>
    </Screen>
  );
}

function PermissionNotice({ source }: { source: PhotoSource }): ReactNode {
  const { t } = useTranslation();
  const { uploader } = useServices();
  const title = t(`capture.sources.${source}.deniedTitle`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Notice
      icon={source === "camera" ? CameraOff : ImageOff}
      tone="warning"
      title={title}
      message={t(`capture.sources.${source}.deniedMessage`)}
    >
      <Button
        variant="secondary"
        isCompact
        label={t("capture.openSettings")}
        onPress={uploader.openSettings}
      />
    </Notice>
  );
}
