import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { memo, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import { getPreviewSource } from "@/core/api/attachments";
import { useIsOnline } from "@/core/network";
import { spacing } from "@/core/theme";
import { Card, Note, Text } from "@/shared/components";

// Fixed, so that a loading image does not move the rows below it.
const ASPECT_RATIO = 4 / 3;

export const FigureRow = memo(function FigureRow({
  number,
  attachmentId,
}: Schemas["Figure"]): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const label = t("drafting.sections.figure", { number });
  return (
    <Card style={{ marginTop: spacing.sm }}>
      {/* The key retries a failed image when the connection returns. */}
      <FigureImage
        key={String(isOnline)}
        attachmentId={attachmentId}
        label={label}
        failureMessage={isOnline ? t("drafting.sections.figureFailed") : t("common.notCached")}
      />
      <Text variant="numericSmall" color="textSecondary" align="center">
        {label}
      </Text>
    </Card>
  );
});

interface FigureImageProps {
  attachmentId: string;
  label: string;
  failureMessage: string;
}

function FigureImage({ attachmentId, label, failureMessage }: FigureImageProps): ReactNode {
  const source = useMemo(() => getPreviewSource(attachmentId), [attachmentId]);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <Note icon={ImageOff} text={failureMessage} />;
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit="contain"
      // The disk cache would outlive sign-out.
      cachePolicy="memory"
      onError={() => setHasFailed(true)}
      style={{ aspectRatio: ASPECT_RATIO }}
    />
  );
}
