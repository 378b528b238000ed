import { useMutation } from "@tanstack/react-query";
import * as Clipboard from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import type { Language } from "@/core/i18n";
import {
  BulletList,
  Column,
  InlineError,
  LabeledBlock,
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
