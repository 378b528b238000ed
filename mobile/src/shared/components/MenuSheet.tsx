import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";
import type { SheetController } from "./useSheet";

export interface MenuItem {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Runs after the menu has closed. */
  onPress: () => void;
  isDestructive?: boolean;
  /** Disables the item, and replaces its subtitle. */
  disabledReason?: string;
}

interface MenuSheetProps {
  controller: SheetController;
  title: string;
  items: MenuItem[];
}

export function MenuSheet({ controller, title, items }: MenuSheetProps): ReactNode {
  return (
    <Sheet controller={controller} title={title}>
      {items.map(({ onPress, subtitle, disabledReason, ...item }) => (
        <ListRow
          key={item.title}
          {...item}
          subtitle={disabledReason ?? subtitle}
          disabled={disabledReason !== undefined}
          onPress={() => controller.closeThen(onPress)}
        />
      ))}
    </Sheet>
  );
}
