import type { ReactNode } from "react";

import { spacing } from "@/core/theme";
import { useProjectQuery } from "@/features/projects";
import { Column, QueryFallback } from "@/shared/components";

import { ProjectDetail } from "./ProjectDetail";
import { StartToolButton } from "./StartToolButton";

/** The project beside the list on a tablet. */
export function ProjectPane({ projectId }: { projectId: string }): ReactNode {
  const query = useProjectQuery(projectId);
  return (
    <Column fill style={{ paddingTop: spacing.sm }}>
      {query.data ? (
        <ProjectDetail
          project={query.data}
          titleAction={<StartToolButton projectId={projectId} isCompact />}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Column>
  );
}
