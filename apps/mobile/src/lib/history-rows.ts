import { foldText } from "@sustento/shared";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";
import { subDays } from "date-fns/subDays";
import type { HistoryEntry } from "@/services/history/history-index";

export interface Period {
  name: "today" | "yesterday" | "week" | "month";
  start: string;
}

export type HistoryRow =
  | { kind: "heading"; key: string; period: Period }
  | {
      kind: "entry";
      key: string;
      period: Period;
      entry: HistoryEntry;
      first: boolean;
      last: boolean;
    };

/** Puts entries, given newest first, under the first period that holds each, in the phone's time zone. */
export function groupByPeriod(entries: HistoryEntry[], today: number): HistoryRow[] {
  const recent: Period[] = [
    { name: "today", start: new Date(today).toISOString() },
    { name: "yesterday", start: subDays(today, 1).toISOString() },
    { name: "week", start: startOfWeek(today, { weekStartsOn: 1 }).toISOString() },
  ];
  const periodOf = ({ createdAt }: HistoryEntry): Period =>
    recent.find(({ start }) => createdAt >= start) ?? {
      name: "month",
      start: startOfMonth(createdAt).toISOString(),
    };

  const rows: HistoryRow[] = [];
  let open: Period | null = null;
  for (const [index, entry] of entries.entries()) {
    const first = open === null;
    const period: Period = open ?? periodOf(entry);
    const last: boolean = (entries[index + 1]?.createdAt ?? "") < period.start;
    if (first) rows.push({ kind: "heading", key: period.name + period.start, period });
    rows.push({ kind: "entry", key: entry.id, period, entry, first, last });
    open = last ? null : period;
  }
  return rows;
}

const foldedQuestions = new WeakMap<HistoryEntry, string>();

/** Those whose question holds every typed word, ignoring case, accents and question marks. */
export function filterEntries(entries: HistoryEntry[], typed: string): HistoryEntry[] {
  const words = foldText(typed)
    .split(/[\s¿?¡!,;"“”«»]+/)
    .filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter((entry) => {
    const question = foldedQuestions.get(entry) ?? foldText(entry.question);
    foldedQuestions.set(entry, question);
    return words.every((word) => question.includes(word));
  });
}
