type Uuid = ReturnType<typeof crypto.randomUUID>;

function randomDigit(slot: string): string {
  const [byte = 0] = crypto.getRandomValues(new Uint8Array(1));
  return (slot === "x" ? byte % 16 : 8 + (byte % 4)).toString(16);
}

/** Browsers keep `randomUUID` for https and localhost, and a phone opens us by plain http. */
export function provideRandomUuid(): void {
  crypto.randomUUID ??= () =>
    "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, randomDigit) as Uuid;
}
