export function maskIdentifiers(text: string): string {
  return text.replace(/\bDNI\s*\d{8}\b/gi, "DNI •••");
}
