import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Attachment } from "@/core/api/attachments";
import {
  Button,
  DisabledReason,
  InlineError,
  LANGUAGE_OPTIONS,
  RadioGroup,
  Sheet,
  type SheetController,
  Text,
  useOfflineReason,
} from "@/shared/components";

import { useRetryAttachmentMutation } from "../hooks";

interface RetrySheetProps {
  controller: SheetController;
  attachment: Attachment;
  onStarted: () => void;
}

export function RetrySheet({ controller, attachment, onStarted }: RetrySheetProps): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const retry = useRetryAttachmentMutation(attachment.id);
  const [language, setLanguage] = useState(attachment.language);
  const title = t("capture.retry.language");
  const footer = (
    <>
      <InlineError error={retry.error} />
      <DisabledReason reason={offlineReason} />
      <Button
        label={t("capture.retry.confirm")}
        disabled={!!offlineReason}
        isLoading={retry.isPending}
        onPress={() =>
          retry.mutate({ language }, { onSuccess: () => controller.closeThen(onStarted) })
        }
      />
    </>
  );
  return (
    <Sheet controller={controller} title={title} footer={footer} isLocked={retry.isPending}>
      <Text color="textSecondary">{t("capture.retry.warning")}</Text>
      <RadioGroup
        title={title}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
    </Sheet>
  );
}
