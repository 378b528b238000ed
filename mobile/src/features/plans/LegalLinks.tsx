import { openBrowserAsync } from "expo-web-browser";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { appConfig } from "@/core/config/appConfig";
import { Row, TextButton } from "@/shared/components";

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap justify="center" gap="xl">
      <LegalLink label={t("plans.terms")} url={appConfig.termsUrl} />
      <LegalLink label={t("plans.privacy")} url={appConfig.privacyUrl} />
    </Row>
  );
}

function LegalLink({ label, url }: { label: string; url: string | undefined }): ReactNode {
  if (!url) return null;
  return (
    <TextButton role="link" isMuted label={label} onPress={() => void openBrowserAsync(url)} />
  );
}
