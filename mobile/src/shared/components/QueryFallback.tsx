import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/core/api";
import { navigateBack } from "@/core/navigation";
import { useIsOnline } from "@/core/network";
import { spacing } from "@/core/theme";

import { getErrorMessage } from "../errorMessage";
import { DisconnectedFigure, MagnifierFigure } from "../figures";
import { EmptyState } from "./EmptyState";
import { InlineError } from "./InlineError";
import { Column } from "./Layout";
import { ScrollBody } from "./ScrollBody";
import { Skeleton } from "./Skeleton";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

interface QueryFallbackProps {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
}

/** A screen's body while its query has no data: loading, offline, deleted, or failed. */
export function QueryFallback(props: QueryFallbackProps): ReactNode {
  return (
    <ScrollBody>
      <QueryState {...props} />
    </ScrollBody>
  );
}

function QueryState({ query, skeleton = <Skeleton /> }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (hasErrorCode(query.error, "not_found")) return <NotFoundState />;
  if (!isOnline) {
    return (
      <EmptyState
        figure={<DisconnectedFigure />}
        title={t("common.offlineTitle")}
        message={t("common.notCached")}
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <EmptyState
      figure={<DisconnectedFigure />}
      title={t("common.loadFailed")}
      message={getErrorMessage(query.error)}
      action={{ label: t("common.retry"), isLoading: query.isFetching, onPress: query.refetch }}
    />
  );
}

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      figure={<MagnifierFigure />}
      title={t("common.notFoundTitle")}
      message={t("common.errors.not_found")}
      action={{ label: t("common.goBack"), onPress: navigateBack }}
    />
  );
}

/** The same states for one section of a screen or of a sheet. */
export function SectionFallback({
  query,
  skeleton = <Skeleton count={2} />,
}: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !query.error) return skeleton;
  return (
    <Column gap="sm" align="flex-start" style={{ paddingVertical: spacing.md }}>
      {isOnline ? (
        <>
          <InlineError error={query.error} />
          <TextButton label={t("common.retry")} onPress={query.refetch} />
        </>
      ) : (
        <Text color="textMuted">{t("common.notCached")}</Text>
      )}
    </Column>
  );
}
