import ChevronUp from "lucide-react-native/icons/chevron-up";
import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import Minus from "lucide-react-native/icons/minus";
import type { ReactNode } from "react";

import type { Schemas } from "@/core/api";

import { Tag } from "./Tag";

// Low is neutral, never green: it must not read as a clearance.
const LEVEL_TAGS = {
  high: { tone: "accent", icon: ChevronsUp },
  medium: { tone: "warning", icon: ChevronUp },
  low: { tone: "neutral", icon: Minus },
} as const;

/** An objection's severity or a product element's risk. */
export function LevelTag({ level, label }: { level: Schemas["Level"]; label: string }): ReactNode {
  return <Tag label={label} {...LEVEL_TAGS[level]} />;
}
