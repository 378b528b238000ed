import Info from "lucide-react-native/icons/info";
import Lock from "lucide-react-native/icons/lock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import type { Run } from "@/core/api/runs";
import type { Language } from "@/core/i18n";
import { spacing } from "@/core/theme";
import { ModelAttribution, ResultScreen } from "@/features/runs";
import {
  BulletList,
  Card,
  Column,
  LabeledBlock,
  ListRow,
  Note,
  Notice,
  Quote,
  ScrollBody,
  SectionTitle,
  Text,
} from "@/shared/components";

import { FilingTimeline } from "./FilingTimeline";
import { JurisdictionRow } from "./JurisdictionRow";
import { PortfolioSection } from "./PortfolioSection";

type StrategyOutput = Schemas["StrategyOutput"];

export function StrategyResult({ run, output }: { run: Run; output: StrategyOutput }): ReactNode {
  const { t } = useTranslation();
  const language = run.outputLanguage;
  return (
    <ResultScreen run={run}>
      <ScrollBody>
        <Summary output={output} language={language} />
        <PortfolioSection portfolio={output.portfolio} language={language} />
        <FramingSection output={output} language={language} />
        <TradeSecretsSection output={output} language={language} />
        <SectionTitle title={t("strategy.timeline")} detail={t("strategy.timelineUnit")} />
        <Column gap="lg">
          <FilingTimeline steps={output.timeline} language={language} />
          <Note icon={Info} text={output.rulesNote} />
        </Column>
        <SectionTitle title={t("strategy.jurisdictions")} />
        {output.jurisdictions.map((notes) => (
          <JurisdictionRow
            key={notes.office}
            notes={notes}
            rulesNote={output.rulesNote}
            language={language}
          />
        ))}
        <ModelAttribution run={run} />
      </ScrollBody>
    </ResultScreen>
  );
}

interface SectionProps {
  output: StrategyOutput;
  language: Language;
}

function Summary({ output: { priorDisclosure, framing }, language }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="lg" style={{ marginTop: spacing.lg }}>
      {priorDisclosure && (
        <Notice
          icon={TriangleAlert}
          tone="accent"
          title={t("strategy.disclosure")}
          message={priorDisclosure.warning}
        >
          {!!priorDisclosure.quote && <Quote text={priorDisclosure.quote} />}
        </Notice>
      )}
      <Column gap="xs">
        <Text role="heading" variant="title" language={language}>
          {framing.headline}
        </Text>
        <Text color="textSecondary" language={language}>
          {framing.solution}
        </Text>
      </Column>
    </Column>
  );
}

function FramingSection({ output: { framing }, language }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t("strategy.framing")} />
      <Card style={{ gap: spacing.md }}>
        <LabeledBlock label={t("strategy.problem")} text={framing.problem} language={language} />
        <LabeledBlock
          label={t("strategy.detectability")}
          text={framing.detectability}
          language={language}
        />
        {framing.designArounds.length > 0 && (
          <LabeledBlock label={t("strategy.designArounds")}>
            <BulletList items={framing.designArounds} language={language} />
          </LabeledBlock>
        )}
      </Card>
    </>
  );
}

function TradeSecretsSection({ output: { tradeSecrets }, language }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t("strategy.tradeSecrets")} />
      {tradeSecrets.length === 0 && <Text color="textMuted">{t("strategy.noTradeSecrets")}</Text>}
      {tradeSecrets.map(({ title, rationale }, index) => (
        <ListRow
          key={index}
          icon={Lock}
          title={title}
          subtitle={rationale}
          subtitleColor="textSecondary"
          language={language}
        />
      ))}
    </>
  );
}
