import ListChecks from "lucide-react-native/icons/list-checks";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { DraftCheck } from "@/core/api/draftChecks";
import { LANGUAGE_NAMES } from "@/core/i18n";
import { SkippedChecks } from "@/features/findings";
import { Button, Column, Notice, SectionFallback, SectionTitle } from "@/shared/components";

import { DraftFindingCard } from "../DraftFindingCard";
import { countClaims, type DraftCheckState } from "./useDraftCheck";

const INITIAL_FINDING_COUNT = 5;

interface FreeCheckSectionProps extends DraftCheckState {
  /** Set when the source is a drafting run. */
  documentId?: string | null;
}

export function FreeCheckSection({
  query,
  isPending,
  documentId,
}: FreeCheckSectionProps): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_FINDING_COUNT);
  const check = query.data;
  return (
    <>
      <SectionTitle
        title={t("mockExam.check.title")}
        detail={check && LANGUAGE_NAMES[check.language]}
      />
      {check ? (
        <Column gap="sm" aria-busy={isPending} style={isPending && { opacity: 0.5 }}>
          <CheckSummary check={check} />
          {check.findings.slice(0, visibleCount).map((finding) => (
            <DraftFindingCard
              key={finding.id}
              finding={finding}
              language={check.language}
              documentId={documentId}
            />
          ))}
          {check.findings.length > visibleCount && (
            <Button
              variant="plain"
              label={t("common.showMore")}
              onPress={() => setVisibleCount(2 * visibleCount)}
            />
          )}
        </Column>
      ) : (
        <SectionFallback query={query} />
      )}
      {check && countClaims(check) > 0 && (
        // An exam never compares the draft with the inventor's disclosure.
        <SkippedChecks
          checks={check.skippedChecks.filter(({ reason }) => reason !== "no_disclosure")}
        />
      )}
    </>
  );
}

function CheckSummary({ check }: { check: DraftCheck }): ReactNode {
  const { t } = useTranslation();
  const claimCount = countClaims(check);
  const findingCount = check.findings.length;
  if (claimCount === 0) {
    return (
      <Notice
        tone="warning"
        icon={SearchX}
        title={t("mockExam.check.noClaims")}
        message={t("mockExam.check.noClaimsHint")}
      />
    );
  }
  return (
    <Notice
      icon={ListChecks}
      title={t("mockExam.check.claimsFound", { count: claimCount })}
      message={
        findingCount > 0
          ? t("mockExam.check.findings", { count: findingCount })
          : t("mockExam.check.noFindings")
      }
    />
  );
}
