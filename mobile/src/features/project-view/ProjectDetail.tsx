import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { queryKeys } from "@/core/api";
import { refetchActiveQueries } from "@/core/api/cacheUpdates";
import type { Project } from "@/core/api/projects";
import { routes } from "@/core/navigation";
import { AttachmentsSection } from "@/features/capture";
import { formatUpdateDate } from "@/features/projects";
import { RunRow, useProjectRunsQuery } from "@/features/runs";
import {
  Column,
  PageTitle,
  SectionFallback,
  SectionTitle,
  Text,
  TextButton,
  VirtualizedBody,
} from "@/shared/components";
import { formatNumber } from "@/shared/format";

const COLLAPSED_LINE_COUNT = 3;
const MAX_UNCOLLAPSED_LENGTH = 240;

export function ProjectDetail({
  project,
  titleAction,
}: {
  project: Project;
  titleAction?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const runsQuery = useProjectRunsQuery(project.id);
  return (
    <VirtualizedBody
      data={runsQuery.data}
      renderItem={({ item }) => <RunRow run={item} />}
      onRefresh={() => refetchActiveQueries(queryKeys.project(project.id))}
      onEndReached={() =>
        runsQuery.hasNextPage && runsQuery.fetchNextPage({ cancelRefetch: false })
      }
      ListHeaderComponent={
        <>
          <PageTitle
            title={project.title}
            subtitle={formatUpdateDate(project)}
            trailing={titleAction}
          />
          <InventionSection project={project} />
          <AttachmentsSection projectId={project.id} />
          <SectionTitle
            title={t("projects.runs")}
            detail={project.runCount > 0 ? formatNumber(project.runCount) : undefined}
          />
        </>
      }
      ListEmptyComponent={
        runsQuery.data ? (
          <Text color="textMuted">{t("projects.noRuns")}</Text>
        ) : (
          <SectionFallback query={runsQuery} />
        )
      }
    />
  );
}

function InventionSection({ project: { id, description } }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = description.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <>
      <SectionTitle
        title={t("projects.invention")}
        action={{
          label: description ? t("common.edit") : t("projects.describe"),
          onPress: () => router.push(routes.projectDescription(id)),
        }}
      />
      {description ? (
        <Column align="flex-start">
          <Text
            variant="document"
            numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
          >
            {description}
          </Text>
          {isLong && (
            <TextButton
              isMuted
              label={isExpanded ? t("common.showLess") : t("common.showMore")}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </Column>
      ) : (
        <Text color="textMuted">{t("projects.noDescription")}</Text>
      )}
    </>
  );
}
