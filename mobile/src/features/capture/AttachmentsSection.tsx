import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useClientConfig } from "@/core/config/clientConfig";
import { routes } from "@/core/navigation";
import { useIsOnline } from "@/core/network";
import { SectionFallback, SectionTitle, Skeleton, Text } from "@/shared/components";

import { AttachmentRow } from "./AttachmentRow";
import { useAttachmentsQuery } from "./hooks";

export function AttachmentsSection({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const total = useClientConfig().limits.maxAttachmentCount;
  const query = useAttachmentsQuery(projectId);
  const count = query.data?.length;
  return (
    <>
      <SectionTitle
        title={t("capture.attachments")}
        detail={count ? t("common.countOfTotal", { number: count, total }) : undefined}
        action={{
          label: t("capture.addShort"),
          "aria-label": t("capture.add"),
          disabled: !isOnline,
          onPress: () => router.push(routes.capture(projectId)),
        }}
      />
      {!query.data && <SectionFallback query={query} skeleton={<Skeleton count={1} />} />}
      {count === 0 && <Text color="textMuted">{t("capture.empty")}</Text>}
      {query.data?.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
    </>
  );
}
