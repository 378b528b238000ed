import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  ListRow,
  SearchField,
  SectionFallback,
  SelectableRow,
  Sheet,
  type SheetController,
  useSheet,
} from "@/shared/components";

import { formatProjectDetails } from "./format";
import { useProjectsQuery } from "./hooks";
import { CreateProjectSheet } from "./ProjectTitleSheet";
import { useProjectSearch } from "./useProjectSearch";

const MIN_COUNT_FOR_SEARCH = 7;

interface ProjectPickerSheetProps {
  controller: SheetController;
  selectedId: string | null;
  onSelect: (projectId: string) => void;
}

export function ProjectPickerSheet({
  controller,
  selectedId,
  onSelect,
}: ProjectPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const createSheet = useSheet();
  const projectCount = useProjectsQuery().data?.length ?? 0;
  const { search, setSearch, query, projects } = useProjectSearch();
  return (
    <>
      <Sheet
        controller={controller}
        title={t("projects.choose")}
        header={
          projectCount >= MIN_COUNT_FOR_SEARCH && (
            <SearchField label={t("projects.search")} value={search} onChangeText={setSearch} />
          )
        }
      >
        <ListRow
          icon={Plus}
          title={t("projects.new")}
          onPress={() => controller.closeThen(createSheet.open)}
        />
        {!projects && <SectionFallback query={query} />}
        {projects?.map((project) => (
          <SelectableRow
            key={project.id}
            label={project.title}
            description={formatProjectDetails(project)}
            isSelected={project.id === selectedId}
            onPress={() => {
              onSelect(project.id);
              controller.close();
            }}
          />
        ))}
        {query.hasNextPage && (
          <Button
            variant="plain"
            label={t("common.showMore")}
            isLoading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </Sheet>
      <CreateProjectSheet controller={createSheet} onCreated={(project) => onSelect(project.id)} />
    </>
  );
}
