import { Image } from "expo-image";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type Attachment, getPreviewSource } from "@/core/api/attachments";
import { createStyles, spacing } from "@/core/theme";
import { Icon, ListRow, Touchable } from "@/shared/components";

import { AttachmentIcon } from "../AttachmentRow";
import { formatFileSize } from "../format";

const COLLAPSED_HEIGHT = 194;

/** The image or a PDF's first page, which a tap enlarges. Any other file shows its name. */
export function AttachmentPreview({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = useMemo(() => getPreviewSource(attachment.id), [attachment.id]);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isExpanded, setIsExpanded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (!attachment.hasPreview || hasFailed) {
    return (
      <ListRow
        title={attachment.filename}
        subtitle={formatFileSize(attachment.sizeBytes)}
        leading={<AttachmentIcon attachment={attachment} />}
      />
    );
  }
  return (
    <Touchable
      aria-expanded={isExpanded}
      feedback="opacity"
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.frame}
    >
      <Image
        source={source}
        accessibilityLabel={t("capture.preview", { filename: attachment.filename })}
        contentFit="contain"
        // The disk cache would outlive sign-out.
        cachePolicy="memory"
        allowDownscaling={false}
        onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
        onError={() => setHasFailed(true)}
        style={isExpanded ? { aspectRatio } : { height: COLLAPSED_HEIGHT }}
      />
      <View style={styles.badge}>
        <Icon icon={isExpanded ? Minimize2 : Maximize2} size={16} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    marginTop: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  badge: {
    position: "absolute",
    top: 0,
    right: 0,
    padding: 6,
    backgroundColor: colors.surfaceMuted,
  },
}));
