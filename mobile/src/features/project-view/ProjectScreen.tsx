import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { hasErrorCode } from "@/core/api";
import { navigateBack } from "@/core/navigation";
import { ProjectMenuButton, useProjectQuery } from "@/features/projects";
import { NavigationBar, QueryFallback, Screen } from "@/shared/components";

import { ProjectDetail } from "./ProjectDetail";
import { StartToolButton } from "./StartToolButton";

export function ProjectScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const query = useProjectQuery(projectId);
  const project = hasErrorCode(query.error, "not_found") ? undefined : query.data;
  return (
    <Screen
      header={
        <NavigationBar
          trailing={project && <ProjectMenuButton project={project} onDeleted={navigateBack} />}
        />
      }
      footer={project && <StartToolButton projectId={projectId} />}
    >
      {project ? <ProjectDetail project={project} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
