export * from "./advice";
export * from "./colors";
export * from "./contracts";
export * from "./emergencies";
export * from "./evidence";
export * from "./links";
export * from "./markers";
export * from "./papers";
export * from "./plans";
export * from "./privacy";
export * from "./references";
export * from "./text";
export * from "./thesis";
/** Texts for the keys that our schemas give as error messages, for forms and the API alike. */
export { default as validationTexts } from "./validation.es.json";
/** What the app and the public page both say about an answer and its sources. */
export { default as evidenceTexts } from "./evidence.es.json";
