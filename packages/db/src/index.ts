export * from "./connect";
export * from "./migrate";
export * from "./outage";
export * from "./pool";
export * from "./schema";
