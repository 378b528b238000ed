import type { ProjectSummary } from "@/core/api/projects";
import { i18n } from "@/core/i18n";
import { countDaysUntil, formatDate } from "@/shared/format";
import { joinDetails } from "@/shared/text";

export function formatUpdateDate({ updatedAt }: ProjectSummary): string {
  return countDaysUntil(updatedAt) === 0
    ? i18n.t("projects.updatedToday")
    : i18n.t("projects.updatedOn", { date: formatDate(updatedAt) });
}

export function formatProjectDetails(project: ProjectSummary): string {
  return joinDetails(
    i18n.t("projects.runCount", { count: project.runCount }),
    formatUpdateDate(project),
  );
}
