import FileText from "lucide-react-native/icons/file-text";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ApiError } from "@/core/api";
import { useIsOnline } from "@/core/network";
import { spacing } from "@/core/theme";
import {
  Button,
  Card,
  Icon,
  IconButton,
  InlineError,
  ProgressBar,
  Row,
  SectionTitle,
  Text,
} from "@/shared/components";

import type { Upload } from "./useUpload";

/** The server refuses the file itself with these, so sending it again cannot succeed. */
const FILE_REFUSAL_STATUSES = [413, 415, 422];

export function UploadCard({ upload }: { upload: Upload }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { file, error, progress } = upload;
  if (!file) return null;
  const isRefused = error instanceof ApiError && FILE_REFUSAL_STATUSES.includes(error.status);
  return (
    <>
      <SectionTitle title={error ? t("capture.upload.failed") : t("capture.upload.pending")} />
      <Card>
        <Row gap="sm" style={styles.header}>
          <Icon icon={FileText} size={20} />
          <Text variant="heading" numberOfLines={1} ellipsizeMode="middle" style={styles.filename}>
            {file.filename}
          </Text>
          {!error && (
            <Text variant="numericSmall" color="textMuted">{`${Math.round(progress * 100)}%`}</Text>
          )}
          <IconButton
            icon={X}
            size={20}
            label={error ? t("common.clear") : t("capture.upload.cancel")}
            onPress={upload.reset}
          />
        </Row>
        {error ? (
          <InlineError error={error} />
        ) : (
          <ProgressBar label={t("capture.upload.pending")} fraction={progress} />
        )}
        {!!error && !isRefused && (
          <Button
            variant="secondary"
            isCompact
            label={t("common.retry")}
            disabled={!isOnline}
            onPress={() => upload.start(file)}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.sm, marginRight: -spacing.md, marginBottom: -spacing.sm },
  filename: { flex: 1 },
});
