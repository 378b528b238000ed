export { FindingCard } from "./FindingCard";
export { buildFindingMarks, SEVERITIES, sortBySeverity } from "./marks";
export { FindingTag, SeverityTag } from "./SeverityTag";
export { SkippedChecks } from "./SkippedChecks";
export { useFindingText } from "./useFindingText";
export { useSegmentFindingText } from "./useSegmentFindingText";
