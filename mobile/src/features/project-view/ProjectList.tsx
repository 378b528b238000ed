import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles, spacing } from "@/core/theme";
import { formatProjectDetails, ProjectMenuButton, useProjectSearch } from "@/features/projects";
import {
  EmptyState,
  ListBody,
  ListRow,
  pageColumnStyle,
  QueryFallback,
  SearchField,
  Skeleton,
} from "@/shared/components";
import { MagnifierFigure } from "@/shared/figures";

interface ProjectListProps {
  selectedId?: string;
  onSelect: (projectId: string) => void;
  onDeleted: (projectId: string) => void;
}

export function ProjectList({ selectedId, onSelect, onDeleted }: ProjectListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { search, setSearch, query, projects } = useProjectSearch();
  return (
    <>
      <View style={[pageColumnStyle, styles.search]}>
        <SearchField label={t("projects.search")} value={search} onChangeText={setSearch} />
      </View>
      {projects ? (
        <ListBody
          data={projects}
          keyboardDismissMode="on-drag"
          onRefresh={query.refetch}
          onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
          renderItem={({ item }) => (
            // A rename moves the row. If it were flattened, iOS would dismiss its open sheet.
            <View
              collapsable={false}
              style={[styles.row, item.id === selectedId && styles.selected]}
            >
              <ListRow
                title={item.title}
                subtitle={formatProjectDetails(item)}
                onPress={() => onSelect(item.id)}
                action={<ProjectMenuButton project={item} onDeleted={() => onDeleted(item.id)} />}
              />
            </View>
          )}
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

const useStyles = createStyles((colors) => ({
  search: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  row: { marginHorizontal: -spacing.page, paddingHorizontal: spacing.page },
  selected: { backgroundColor: colors.surfaceMuted },
}));
