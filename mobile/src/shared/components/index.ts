export { DisclaimerBanner } from "./Banner";
export { BulletList } from "./BulletList";
export { Button } from "./Button";
export { Card } from "./Card";
export { ConfirmSheet } from "./ConfirmSheet";
export { DisabledReason, useOfflineReason } from "./DisabledReason";
export { Divider } from "./Divider";
export { EmptyState } from "./EmptyState";
export { Icon } from "./Icon";
export { IconButton } from "./IconButton";
export { InlineError } from "./InlineError";
export { LabeledBlock } from "./LabeledBlock";
export { Column, Row } from "./Layout";
export { LevelTag } from "./LevelTag";
export { ListRow } from "./ListRow";
export { MarkedText, type TextMark } from "./MarkedText";
export { type MenuItem, MenuSheet } from "./MenuSheet";
export { NavigationBar } from "./NavigationBar";
export { Note, Notice } from "./Notice";
export { NUMBER_BADGE_SIZE, NumberBadge } from "./NumberBadge";
export {
  LANGUAGE_OPTIONS,
  type Option,
  OptionSheet,
  PickerRow,
  RadioGroup,
  SelectableRow,
} from "./OptionSheet";
export { PageTitle, TabHeader } from "./PageTitle";
export { ProgressBar } from "./ProgressBar";
export { NotFoundState, QueryFallback, SectionFallback } from "./QueryFallback";
export { Quote } from "./Quote";
export { pageColumnStyle, Screen, TabBarHeightContext } from "./Screen";
export { ScrollBody, VirtualizedBody } from "./ScrollBody";
export { SearchField } from "./SearchField";
export { SectionTitle } from "./SectionTitle";
export { SegmentedControl } from "./SegmentedControl";
export { SelectionMark } from "./SelectionMark";
export { Sheet } from "./Sheet";
export { Skeleton } from "./Skeleton";
export { Stepper } from "./Stepper";
export { TabList } from "./TabList";
export { Tag } from "./Tag";
export { Text } from "./Text";
export { TextButton } from "./TextButton";
export { FormTextField, TextField } from "./TextField";
export { Touchable } from "./Touchable";
export { UnderlineTabs } from "./UnderlineTabs";
export { type SheetController, useSheet } from "./useSheet";
export { ValueRow } from "./ValueRow";
export { Wordmark } from "./Wordmark";
