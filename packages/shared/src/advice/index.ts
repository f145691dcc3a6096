import type { EmergencyKind } from "../emergencies";

export { default as adviceTexts } from "./advice.es.json";

/** Peru's free lines. Each one's text, `lines.<name>`, takes its number from here. */
export const EMERGENCY_NUMBERS = {
  samu: "106",
  firefighters: "116",
  mentalHealth: "113",
  violence: "100",
  police: "105",
};

export const EMERGENCY_LINES: Record<EmergencyKind, (keyof typeof EMERGENCY_NUMBERS)[]> = {
  medical: ["samu", "firefighters"],
  self_harm: ["mentalHealth", "samu"],
  violence: ["violence", "police"],
};
