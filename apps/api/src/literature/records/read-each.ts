import { LiteratureError } from "../literature-error";
import type { LiteratureRecord } from "../literature-source";

/** Skips a record that cannot be read. When none can, the reply is a failure and not "no hits". */
export function readEach<T>(
  entries: T[],
  read: (entry: T) => LiteratureRecord,
): LiteratureRecord[] {
  const records = entries.flatMap((entry) => {
    try {
      return [read(entry)];
    } catch {
      return [];
    }
  });
  if (entries.length > 0 && records.length === 0) throw new LiteratureError("bad_reply");
  return records;
}
