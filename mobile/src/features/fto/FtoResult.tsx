import FileExclamationPoint from "lucide-react-native/icons/file-exclamation-point";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import type { Run, ToolOutput } from "@/core/api/runs";
import { spacing } from "@/core/theme";
import { ModelAttribution, ResultScreen } from "@/features/runs";
import { Column, Notice, ScrollBody, SectionTitle, Text } from "@/shared/components";

import { ElementItem } from "./ElementItem";
import { LevelBar } from "./LevelBar";

export function FtoResult({ run, output }: { run: Run; output: ToolOutput<"fto"> }): ReactNode {
  const { t } = useTranslation();
  const { elements, sources, isCompared } = output;
  const mode = isCompared ? "compared" : "ranked";
  // The server sorts the highest level first.
  const closestElement = elements.find(
    ({ level, isUnverified }) => level !== "low" || isUnverified,
  );
  const leadingElement = isCompared ? closestElement : elements[0];
  return (
    <ResultScreen run={run}>
      <ScrollBody>
        <Column gap="sm" style={{ marginTop: spacing.lg }}>
          <Text role="heading" variant="title">
            {leadingElement
              ? t(`fto.${mode}.headline`, { element: leadingElement.name })
              : t("fto.noMatch")}
          </Text>
          <Text color="textSecondary">{t(`fto.${mode}.caveat`)}</Text>
          <LevelBar levels={elements.map((element) => element.level)} />
          {sources.map((source, index) => (
            <SourceWarning key={index} source={source} />
          ))}
        </Column>
        <SectionTitle
          title={t(`fto.${mode}.title`)}
          detail={t("fto.elements", { count: elements.length })}
        />
        {elements.map((element, index) => (
          <ElementItem
            key={index}
            element={element}
            levelLabel={t(`fto.${mode}.levels.${element.level}`)}
            language={run.outputLanguage}
            isProminent={element === leadingElement || element.level === "high"}
          />
        ))}
        <ModelAttribution run={run} />
      </ScrollBody>
    </ResultScreen>
  );
}

function SourceWarning({ source }: { source: Schemas["PatentSource"] }): ReactNode {
  const { t } = useTranslation();
  if (source.hasText && source.claimCount > 0) return null;
  return (
    <Notice
      tone="warning"
      icon={FileExclamationPoint}
      title={source.filename ?? t("fto.sources.pastedText")}
      message={source.hasText ? t("fto.sources.noClaims") : t("fto.sources.noText")}
    />
  );
}
