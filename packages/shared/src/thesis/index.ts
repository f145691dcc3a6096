export * from "./apply-operation";
export * from "./batches";
export * from "./repeats";
