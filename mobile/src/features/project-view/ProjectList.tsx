import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ProjectSummary } from "@/core/api/projects";
import { createStyles, spacing } from "@/core/theme";
import { formatProjectDetails, ProjectMenuButton, useProjectSearch } from "@/features/projects";
import {
  EmptyState,
  ListRow,
  pageColumnStyle,
  QueryFallback,
  SearchField,
  Skeleton,
  VirtualizedBody,
} from "@/shared/components";
import { MagnifierFigure } from "@/shared/figures";

interface ProjectListProps {
  selectedId?: string;
  onSelect: (projectId: string) => void;
  onDeleted: (projectId: string) => void;
}

export function ProjectList(props: ProjectListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { search, setSearch, query, projects } = useProjectSearch();
  return (
    <>
      <View style={[pageColumnStyle, styles.search]}>
        <SearchField label={t("projects.search")} value={search} onChangeText={setSearch} />
      </View>
      {projects ? (
        <VirtualizedBody
          data={projects}
          keyboardDismissMode="on-drag"
          onRefresh={query.refetch}
          onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
          renderItem={({ item }) => <ProjectRow project={item} {...props} />}
          ListEmptyComponent={
            <EmptyState
              figure={<MagnifierFigure />}
              title={t("projects.noMatchTitle")}
              message={t("projects.noMatchMessage")}
            />
          }
          ListFooterComponent={query.isFetchingNextPage ? <Skeleton count={1} /> : null}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </>
  );
}

const ProjectRow = memo(function ProjectRow({
  project,
  selectedId,
  onSelect,
  onDeleted,
}: ProjectListProps & { project: ProjectSummary }): ReactNode {
  // Subscribes to the language, which `formatProjectDetails` reads.
  useTranslation();
  const styles = useStyles();
  return (
    // A rename moves the row. If it were flattened, iOS would dismiss its open sheet.
    <View collapsable={false} style={[styles.row, project.id === selectedId && styles.selected]}>
      <ListRow
        title={project.title}
        subtitle={formatProjectDetails(project)}
        onPress={() => onSelect(project.id)}
        action={<ProjectMenuButton project={project} onDeleted={() => onDeleted(project.id)} />}
      />
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  search: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  row: { marginHorizontal: -spacing.page, paddingHorizontal: spacing.page },
  selected: { backgroundColor: colors.surfaceMuted },
}));
