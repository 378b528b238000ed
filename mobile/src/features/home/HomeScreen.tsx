import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { refetchActiveQueries } from "@/core/api/cacheUpdates";
import { routes } from "@/core/navigation";
import { createStyles, spacing } from "@/core/theme";
import { useCreditsQuery } from "@/features/credits";
import { CreateProjectSheet, formatProjectDetails, useProjectsQuery } from "@/features/projects";
import {
  Icon,
  ListRow,
  Screen,
  ScrollBody,
  SectionFallback,
  SectionTitle,
  TabHeader,
  Text,
  Touchable,
  useSheet,
  Wordmark,
} from "@/shared/components";
import { formatNumber } from "@/shared/format";

import { ToolGrid } from "./ToolGrid";

const RECENT_PROJECT_COUNT = 4;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen header={<TabHeader title={<Wordmark />} trailing={<BalanceButton />} />}>
      <ScrollBody onRefresh={refetchActiveQueries} style={styles.body}>
        <SectionTitle title={t("home.tools")} detail={t("home.costInCredits")} />
        <ToolGrid />
        <RecentProjects />
      </ScrollBody>
    </Screen>
  );
}

function BalanceButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const balance = useCreditsQuery().data?.balance;
  return (
    <Touchable
      aria-label={
        balance === undefined
          ? t("home.creditUnit", { count: 0 })
          : t("home.balance", { count: balance })
      }
      feedback="opacity"
      onPress={() => router.push(routes.credits)}
      style={styles.balanceTarget}
    >
      <View style={styles.balance}>
        <Text variant="numeric" maxFontSizeMultiplier={1.2}>
          {balance === undefined ? "–" : formatNumber(balance)}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {t("home.creditUnit", { count: balance ?? 0 })}
        </Text>
        <Icon icon={ChevronRight} size={16} color="textSecondary" />
      </View>
    </Touchable>
  );
}

function RecentProjects(): ReactNode {
  const { t } = useTranslation();
  const query = useProjectsQuery();
  const createSheet = useSheet();
  const projects = query.data?.slice(0, RECENT_PROJECT_COUNT);
  const seeAllAction = { label: t("home.seeAll"), onPress: () => router.navigate(routes.projects) };
  return (
    <>
      <SectionTitle
        title={t("home.recentProjects")}
        action={projects?.length ? seeAllAction : undefined}
      />
      {!projects && <SectionFallback query={query} />}
      {projects?.length === 0 && (
        <ListRow
          icon={Plus}
          title={t("home.firstProject")}
          subtitle={t("projects.emptyMessage")}
          onPress={createSheet.open}
        />
      )}
      {projects?.map((project) => (
        <ListRow
          key={project.id}
          title={project.title}
          subtitle={formatProjectDetails(project)}
          hasChevron
          onPress={() => router.push(routes.project(project.id))}
        />
      ))}
      <CreateProjectSheet
        controller={createSheet}
        onCreated={(project) => router.push(routes.project(project.id))}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  body: { marginTop: -spacing.sm },
  balanceTarget: { paddingVertical: spacing.xs },
  balance: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
}));
