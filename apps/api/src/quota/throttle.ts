import { charges } from "@sustento/db";
import { sql, type SQL } from "drizzle-orm";

const UNCHARGED_PER_HOUR = 20;

/**
 * Empty and cancelled queries are free, so they have a limit of their own: this is the seconds
 * until the user may ask again, or null. Our own failures never count.
 */
export function throttledSeconds(userId: string): SQL<number | null> {
  return sql`(
    select ceil(extract(epoch from created_at + interval '1 hour' - now()))::int
    from ${charges}
    where user_id = ${userId}
      and created_at > now() - interval '1 hour'
      and state in ('empty', 'cancelled')
    order by created_at desc
    offset ${UNCHARGED_PER_HOUR - 1} limit 1
  )`;
}
