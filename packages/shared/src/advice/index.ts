export { default as adviceTexts } from "./advice.es.json";
