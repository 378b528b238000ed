import type { LucideIcon } from "lucide-react-native";
import Languages from "lucide-react-native/icons/languages";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import PenLine from "lucide-react-native/icons/pen-line";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Stamp from "lucide-react-native/icons/stamp";
import Waypoints from "lucide-react-native/icons/waypoints";

import type { Tool } from "@/core/api/runs";

export const TOOL_ICONS: Record<Tool, LucideIcon> = {
  drafting: PenLine,
  discovery: Lightbulb,
  strategy: Waypoints,
  mock_exam: Stamp,
  fto: ShieldAlert,
  translation: Languages,
};

export const TOOLS = Object.keys(TOOL_ICONS) as Tool[];
