import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/core/api";
import type { Document } from "@/core/api/documents";
import { navigateBack } from "@/core/navigation";
import {
  DisclaimerBanner,
  EmptyState,
  NavigationBar,
  pageColumnStyle,
  PickerRow,
  QueryFallback,
  Screen,
  ScrollBody,
  Skeleton,
} from "@/shared/components";
import { StackedSheetsFigure } from "@/shared/figures";
import { countDaysUntil, formatDay, formatTime } from "@/shared/format";
import { joinDetails } from "@/shared/text";

import { useServerDocumentQuery } from "../sync/documentCache";
import { ChangeList } from "./ChangeList";
import { useComparisonQuery, useRevisionsQuery } from "./hooks";
import { RestoreButton } from "./RestoreButton";

type Revision = Schemas["RevisionSummary"];

const SKELETON = <Skeleton shape="paragraphs" />;

function ChangesFrame({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const header = (
    <>
      <NavigationBar title={t("editor.changes.title")} />
      <DisclaimerBanner tool="drafting" />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}

export function ChangesScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const query = useServerDocumentQuery(documentId);
  if (query.data) return <DocumentChanges document={query.data} />;
  return (
    <ChangesFrame>
      <QueryFallback query={query} skeleton={SKELETON} />
    </ChangesFrame>
  );
}

function DocumentChanges({ document }: { document: Document }): ReactNode {
  const { t } = useTranslation();
  const query = useRevisionsQuery(document);
  const [selectedNumber, setSelectedNumber] = useState<number>();
  const revisions = query.data?.items ?? [];
  const revision = revisions.find(({ number }) => number === selectedNumber) ?? revisions.at(-1);
  if (revision) {
    return (
      <RevisionComparison
        document={document}
        revisions={revisions}
        revision={revision}
        onSelect={setSelectedNumber}
      />
    );
  }
  return (
    <ChangesFrame>
      {query.data ? (
        <ScrollBody>
          <EmptyState
            figure={<StackedSheetsFigure />}
            title={t("editor.changes.emptyTitle")}
            message={t("editor.changes.emptyMessage")}
            action={{ label: t("common.goBack"), onPress: navigateBack }}
          />
        </ScrollBody>
      ) : (
        <QueryFallback query={query} skeleton={SKELETON} />
      )}
    </ChangesFrame>
  );
}

interface RevisionComparisonProps {
  document: Document;
  revisions: Revision[];
  revision: Revision;
  onSelect: (revisionNumber: number) => void;
}

function RevisionComparison({
  document,
  revisions,
  revision,
  onSelect,
}: RevisionComparisonProps): ReactNode {
  const { t } = useTranslation();
  const query = useComparisonQuery(document, revision.number);
  const formatSavedAt = countDaysUntil(revision.savedAt) === 0 ? formatTime : formatDay;
  const options = revisions.map(({ number, kind, savedAt }) => ({
    value: String(number),
    label: t(`editor.revisions.${kind}`),
    description: joinDetails(formatDay(savedAt), formatTime(savedAt)),
  }));
  return (
    <ChangesFrame
      footer={
        <RestoreButton
          document={document}
          revision={revision}
          hasChanges={!!query.data?.changes.length}
        />
      }
    >
      <View style={pageColumnStyle}>
        <PickerRow
          title={t("editor.changes.compareWith")}
          options={options}
          value={String(revision.number)}
          valueLabel={joinDetails(
            t(`editor.revisions.${revision.kind}`),
            formatSavedAt(revision.savedAt),
          )}
          onChange={(value) => onSelect(Number(value))}
        />
      </View>
      {query.data ? (
        <ChangeList
          comparison={query.data}
          language={document.body.language}
          onRefresh={query.refetch}
        />
      ) : (
        <QueryFallback query={query} skeleton={SKELETON} />
      )}
    </ChangesFrame>
  );
}
