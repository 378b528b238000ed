import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import type { Run } from "@/core/api/runs";
import { ModelAttribution, ResultScreen } from "@/features/runs";
import {
  Column,
  ListRow,
  Note,
  NumberBadge,
  ScrollBody,
  SectionTitle,
  Text,
} from "@/shared/components";

import { ContradictionCard } from "./ContradictionCard";
import { DirectionCard } from "./DirectionCard";
import { formatVerdictCounts, openDraftingForm } from "./directions";

interface DiscoveryResultProps {
  run: Run;
  output: Schemas["DiscoveryOutput"];
}

export function DiscoveryResult({ run, output }: DiscoveryResultProps): ReactNode {
  const { t } = useTranslation();
  const language = run.outputLanguage;
  return (
    <ResultScreen run={run}>
      <ScrollBody>
        <SectionTitle
          title={t("discovery.contradiction")}
          detail={output.contradiction.isInferred ? t("discovery.inferred") : undefined}
        />
        <ContradictionCard contradiction={output.contradiction} language={language} />
        <DirectionsSection run={run} output={output} />
        <SectionTitle title={t("discovery.idealResult")} />
        <Text variant="document" language={language}>
          {output.idealResult}
        </Text>
        <PrinciplesSection run={run} output={output} />
        <ModelAttribution run={run} />
      </ScrollBody>
    </ResultScreen>
  );
}

function DirectionsSection({ run, output }: DiscoveryResultProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle
        title={t("discovery.directions")}
        detail={formatVerdictCounts(output.directions)}
      />
      <Column gap="md">
        <Column role="list" gap="md">
          {output.directions.map((direction, index) => (
            <DirectionCard
              key={index}
              direction={direction}
              language={run.outputLanguage}
              onDraft={() => openDraftingForm(run, direction, index)}
            />
          ))}
        </Column>
        <Note icon={Info} text={output.verdictNote} />
      </Column>
    </>
  );
}

function PrinciplesSection({ run, output }: DiscoveryResultProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t("discovery.principles")} />
      <Text variant="caption" color="textSecondary" language={run.outputLanguage}>
        {output.principleNote}
      </Text>
      {output.principles.map(({ number, name, explanation }) => (
        <ListRow
          key={number}
          leading={<NumberBadge number={number} />}
          title={name}
          subtitle={explanation}
          language={run.outputLanguage}
        />
      ))}
    </>
  );
}
