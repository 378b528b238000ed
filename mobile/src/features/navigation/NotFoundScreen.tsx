import type { ReactNode } from "react";

import { NavigationBar, NotFoundState, Screen, ScrollBody } from "@/shared/components";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen header={<NavigationBar />}>
      <ScrollBody>
        <NotFoundState />
      </ScrollBody>
    </Screen>
  );
}
