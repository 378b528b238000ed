import FileX from "lucide-react-native/icons/file-x";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Finding } from "@/core/api/documents";
import type { Run, ToolOutput } from "@/core/api/runs";
import { spacing } from "@/core/theme";
import { ModelAttribution, ResultScreen } from "@/features/runs";
import { Column, EmptyState, Note, SectionTitle, VirtualizedBody } from "@/shared/components";
import { MagnifierFigure } from "@/shared/figures";
import { joinDetails } from "@/shared/text";

import { DraftFindingCard } from "../DraftFindingCard";
import { type Objection, ObjectionCard } from "./ObjectionCard";
import { SeverityCounts } from "./SeverityCounts";

interface MockExamResultProps {
  run: Run;
  output: ToolOutput<"mock_exam">;
}

export function MockExamResult({ run, output }: MockExamResultProps): ReactNode {
  const { t } = useTranslation();
  const { objections, otherFindings } = output;

  function renderItem({ item }: { item: Objection | Finding }): ReactElement {
    return (
      <View style={styles.item}>
        {item === otherFindings[0] && <SectionTitle title={t("mockExam.otherFindings")} />}
        {"origin" in item ? (
          <ObjectionCard objection={item} output={output} language={run.outputLanguage} />
        ) : (
          <DraftFindingCard
            finding={item}
            language={output.draftLanguage}
            documentId={output.draftDocumentId}
          />
        )}
      </View>
    );
  }

  return (
    <ResultScreen run={run}>
      <VirtualizedBody
        data={[...objections, ...otherFindings]}
        keyExtractor={(_item, index) => String(index)}
        renderItem={renderItem}
        ListHeaderComponent={<ExamSummary output={output} />}
        ListFooterComponent={<ModelAttribution run={run} />}
      />
    </ResultScreen>
  );
}

function ExamSummary({ output }: Pick<MockExamResultProps, "output">): ReactNode {
  const { t } = useTranslation();
  const { objections, office, claimCount } = output;
  return (
    <>
      <Column gap="md" style={styles.summary}>
        <SeverityCounts severities={objections.map((objection) => objection.severity)} />
        <Note icon={SearchX} text={t("mockExam.noSearch")} />
        {!output.hasDescription && <Note icon={FileX} text={t("mockExam.noDescription")} />}
      </Column>
      <SectionTitle
        title={t("mockExam.objections")}
        detail={joinDetails(
          t(`common.offices.${office}`),
          t("common.claims", { count: claimCount }),
        )}
      />
      {objections.length === 0 && (
        <EmptyState
          figure={<MagnifierFigure />}
          title={t("mockExam.noObjections")}
          message={t("mockExam.noObjectionsMessage")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: spacing.lg },
  item: { marginBottom: spacing.sm },
});
