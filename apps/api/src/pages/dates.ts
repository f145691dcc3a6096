import { QUOTA_TIME_ZONE } from "@sustento/shared";

const inLima = new Intl.DateTimeFormat("es-PE", { dateStyle: "long", timeZone: QUOTA_TIME_ZONE });

export function longDate(instant: string): string {
  return inLima.format(new Date(instant));
}
