import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { hasErrorCode } from "@/core/api";
import { routes } from "@/core/navigation";
import { useHasTwoPanes } from "@/core/theme";
import { CreateProjectSheet, useProjectQuery, useProjectsQuery } from "@/features/projects";
import {
  Column,
  Divider,
  EmptyState,
  IconButton,
  QueryFallback,
  Row,
  Screen,
  ScrollBody,
  TabHeader,
  useSheet,
} from "@/shared/components";
import { StackedSheetsFigure } from "@/shared/figures";

import { ProjectList } from "./ProjectList";
import { ProjectPane } from "./ProjectPane";

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const hasTwoPanes = useHasTwoPanes();
  const query = useProjectsQuery();
  const createSheet = useSheet();
  const [chosenId, setChosenId] = useState<string>();
  const chosenQuery = useProjectQuery(chosenId ?? null);
  if (hasErrorCode(chosenQuery.error, "not_found")) setChosenId(undefined);
  const selectedId = hasTwoPanes ? (chosenId ?? query.data?.[0]?.id) : undefined;

  function openProject(projectId: string): void {
    if (hasTwoPanes) setChosenId(projectId);
    else router.push(routes.project(projectId));
  }

  const header = (
    <TabHeader
      title={t("common.tabs.projects")}
      trailing={
        <IconButton icon={Plus} size={26} label={t("projects.new")} onPress={createSheet.open} />
      }
      isFullWidth={hasTwoPanes}
    />
  );
  return (
    <Screen header={header}>
      {!query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <ScrollBody onRefresh={query.refetch}>
          <EmptyState
            figure={<StackedSheetsFigure />}
            title={t("projects.emptyTitle")}
            message={t("projects.emptyMessage")}
            action={{ icon: Plus, label: t("projects.createFirst"), onPress: createSheet.open }}
          />
        </ScrollBody>
      )}
      {!!query.data?.length && (
        <Row fill align="stretch">
          <Column fill={!hasTwoPanes} style={hasTwoPanes && styles.listPane}>
            <ProjectList
              selectedId={selectedId}
              onSelect={openProject}
              onDeleted={(projectId) => projectId === chosenId && setChosenId(undefined)}
            />
          </Column>
          {!!selectedId && (
            <>
              <Divider variant="vertical" />
              <ProjectPane key={selectedId} projectId={selectedId} />
            </>
          )}
        </Row>
      )}
      <CreateProjectSheet
        controller={createSheet}
        onCreated={(project) => openProject(project.id)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listPane: { width: "38%", maxWidth: 400 },
});
