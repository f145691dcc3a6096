import { format } from "date-fns/format";
import { es } from "date-fns/locale/es";
import { parseISO } from "date-fns/parseISO";

/** The quota resets at midnight in Lima, which is the same date in UTC but not on every phone. */
export function resetDay(resetsAt: string, pattern: string): string {
  return format(parseISO(resetsAt.slice(0, 10)), pattern, { locale: es });
}
