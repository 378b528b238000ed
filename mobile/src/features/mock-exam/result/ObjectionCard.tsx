import ArrowRight from "lucide-react-native/icons/arrow-right";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import type { ToolOutput } from "@/core/api/runs";
import type { Language } from "@/core/i18n";
import { spacing } from "@/core/theme";
import { openEditor } from "@/features/editor";
import { useFindingText } from "@/features/findings";
import {
  Card,
  Column,
  LabeledBlock,
  LevelTag,
  Notice,
  Quote,
  Row,
  Text,
  TextButton,
} from "@/shared/components";
import { joinDetails } from "@/shared/text";

type ExamOutput = ToolOutput<"mock_exam">;
export type Objection = ExamOutput["objections"][number];

interface ObjectionProps {
  objection: Objection;
  output: ExamOutput;
}

/** A model's objection has its own text, in `language`. A check's is localized by the app. */
export function ObjectionCard({
  objection,
  output,
  language,
}: ObjectionProps & { language: Language }): ReactNode {
  if (objection.origin === "check") {
    return <CheckObjectionCard objection={objection} output={output} />;
  }
  const { title, reason, response } = objection;
  return (
    <ObjectionLayout
      objection={objection}
      output={output}
      wording={{ title, reason, response, language }}
    />
  );
}

function CheckObjectionCard({
  objection,
  output,
}: ObjectionProps & { objection: Schemas["CheckObjection"] }): ReactNode {
  const { title, fix } = useFindingText(objection.finding);
  return (
    <ObjectionLayout objection={objection} output={output} wording={{ title, response: fix }} />
  );
}

interface ObjectionLayoutProps extends ObjectionProps {
  wording: { title: string; reason?: string; response: string; language?: Language };
}

function ObjectionLayout({ objection, output, wording }: ObjectionLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { title, reason, response, language } = wording;
  const claimNumbers = objection.claims.map((claim) => claim.number);
  const details = joinDetails(
    t(`mockExam.grounds.${objection.ground}`),
    claimNumbers.length > 0 &&
      t("mockExam.claimNumbers", {
        count: claimNumbers.length,
        numbers: claimNumbers.join(t("common.listSeparator")),
      }),
    objection.origin === "check" && t("mockExam.automaticCheck"),
  );
  return (
    <Card style={{ gap: spacing.md }}>
      <Row wrap gap="sm" justify="space-between">
        <LevelTag level={objection.severity} label={t(`mockExam.levels.${objection.severity}`)} />
        <Text variant="numericSmall" color="textMuted">
          {objection.statute}
        </Text>
      </Row>
      <Column>
        <Text role="heading" variant="heading" language={language}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </Column>
      <ObjectionQuote objection={objection} output={output} />
      {!!reason && (
        <Text selectable color="textSecondary" language={language}>
          {reason}
        </Text>
      )}
      <LabeledBlock label={t("mockExam.response")} text={response} language={language} />
      <EditorLinks objection={objection} output={output} />
    </Card>
  );
}

function ObjectionQuote({ objection: { quote, claims }, output }: ObjectionProps): ReactNode {
  const { t } = useTranslation();
  if (!quote) {
    return (
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title={t("mockExam.unverified")}
        message={t("mockExam.unverifiedMessage")}
      />
    );
  }
  const number = quote.claimNumber;
  return (
    <Column gap="xs">
      <Quote
        selectable
        text={quote.text}
        marks={quote.highlight ? [{ ...quote.highlight, tone: "accent" }] : []}
        language={output.draftLanguage}
      />
      {!claims.some((claim) => claim.number === number) && (
        <Text variant="caption" color="textMuted">
          {number === null ? t("mockExam.outsideClaims") : t("mockExam.fromClaim", { number })}
        </Text>
      )}
    </Column>
  );
}

function EditorLinks({ objection: { quote, claims }, output }: ObjectionProps): ReactNode {
  const { t } = useTranslation();
  const documentId = output.draftDocumentId;
  if (!documentId) return null;
  const links = claims.map(({ blockId, number }) => ({
    blockId,
    label: t("mockExam.editClaim", { number }),
  }));
  if (quote?.claimNumber === null) {
    links.push({ blockId: quote.blockId, label: t("mockExam.editPassage") });
  }
  return (
    <Row wrap gap="lg">
      {links.map(({ blockId, label }) => (
        <TextButton
          key={blockId}
          label={label}
          trailingIcon={ArrowRight}
          onPress={() => openEditor(documentId, blockId)}
        />
      ))}
    </Row>
  );
}
