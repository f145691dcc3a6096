export * from "./connect";
export * from "./migrate";
export * from "./pool";
export * from "./schema";
