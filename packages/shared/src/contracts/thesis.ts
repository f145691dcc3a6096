export type ThesisErrorCode = "collection_full";
