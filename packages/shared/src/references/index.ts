export * from "./bibliography";
export * from "./exports";
export { referenceRecord, type ReferenceRecord } from "./record";
