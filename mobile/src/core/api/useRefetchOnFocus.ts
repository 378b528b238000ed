import type { UseQueryResult } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useEffect } from "react";

/** Refetches `query` when the user returns to its screen, which stayed mounted meanwhile. */
export function useRefetchOnFocus<Query extends UseQueryResult>(query: Query): Query {
  const navigation = useNavigation();
  const { isEnabled, refetch } = query;

  useEffect(() => {
    if (!isEnabled) return;
    return navigation.addListener("focus", () => void refetch({ cancelRefetch: false }));
  }, [navigation, isEnabled, refetch]);

  return query;
}
