export * from "./bibliography";
export { referenceRecord, type ReferenceRecord } from "./record";
