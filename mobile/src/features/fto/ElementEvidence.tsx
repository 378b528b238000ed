import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import { LabeledBlock, Notice, Quote } from "@/shared/components";

export function ElementEvidence({ element }: { element: Schemas["ElementRisk"] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {element.isUnverified && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t("fto.unverified")}
          message={t("fto.unverifiedMessage")}
        />
      )}
      {element.quotes.map((quote, index) => (
        <PatentQuote key={index} quote={quote} />
      ))}
    </>
  );
}

function PatentQuote({ quote }: { quote: Schemas["PatentQuote"] }): ReactNode {
  const { t } = useTranslation();
  const source = quote.filename ?? t("fto.suppliedPatent");
  const number = quote.claimNumber;
  return (
    <LabeledBlock label={number === null ? source : t("fto.claimSource", { source, number })}>
      <Quote selectable text={quote.text} language={quote.language} />
    </LabeledBlock>
  );
}
