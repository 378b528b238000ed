export { FindingCard } from "./FindingCard";
export { buildFindingMarks, SEVERITIES, SEVERITY_TONES } from "./marks";
export { FindingTag, SeverityTag } from "./SeverityTag";
export { SkippedChecks } from "./SkippedChecks";
export { useFindingText } from "./useFindingText";
export { useSegmentFindingText } from "./useSegmentFindingText";
