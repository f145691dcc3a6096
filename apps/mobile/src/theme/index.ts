export { HERO_COLORS as hero } from "@sustento/shared";
export * from "./card-row";
export * from "./metrics";
export * from "./scheme";
export * from "./typography";
