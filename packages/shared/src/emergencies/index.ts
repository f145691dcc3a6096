export type EmergencyKind = "medical" | "self_harm" | "violence";

export function emergencyKind(question: string): EmergencyKind | null {
  return /no respira/i.test(question) ? "medical" : null;
}
