export const CITATION_STYLES = ["vancouver", "apa7"] as const;
export type CitationStyle = (typeof CITATION_STYLES)[number];
