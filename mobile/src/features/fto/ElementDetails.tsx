import { useMutation } from "@tanstack/react-query";
import * as Clipboard from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import type { Language } from "@/core/i18n";
import {
  BulletList,
  Column,
  InlineError,
  LabeledBlock,
  Notice,
  Quote,
  Row,
  Tag,
  Text,
  TextButton,
} from "@/shared/components";

interface ElementDetailsProps {
  element: Schemas["ElementRisk"];
  language: Language;
}

export function ElementDetails({ element, language }: ElementDetailsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md">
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
      <Text selectable color="textSecondary" language={language}>
        {element.reason}
      </Text>
      <LabeledBlock label={t("fto.questions")}>
        <BulletList items={element.questions} language={language} />
      </LabeledBlock>
      <SearchTerms terms={element.searchTerms} />
    </Column>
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

function SearchTerms({ terms }: { terms: string[] }): ReactNode {
  const { t } = useTranslation();
  const copyTerms = useMutation({ mutationFn: () => Clipboard.setStringAsync(terms.join("\n")) });
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Text variant="label" color="textMuted">
          {t("fto.searchTerms")}
        </Text>
        <TextButton
          label={copyTerms.isSuccess ? t("common.copied") : t("fto.copySearchTerms")}
          trailingIcon={copyTerms.isSuccess ? Check : Copy}
          onPress={copyTerms.mutate}
        />
      </Row>
      <InlineError error={copyTerms.error} />
      <Row wrap gap="xs">
        {terms.map((term) => (
          <Tag key={term} label={term} />
        ))}
      </Row>
    </Column>
  );
}
