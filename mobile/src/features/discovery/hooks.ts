import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { listTrizParameters, type TrizEntry } from "@/core/api/trizParameters";
import { useLanguage } from "@/core/i18n";

export function useTrizParametersQuery(): UseQueryResult<TrizEntry[]> {
  const language = useLanguage();
  return useQuery({
    queryKey: ["triz-parameters", language],
    queryFn: () => listTrizParameters(language),
  });
}
