/** The TanStack Query keys that more than one subject reads or refreshes. */
export const cacheKeys = {
  account: ["account"],
  shares: ["shares"],
  query: (id: string) => ["query", id],
};
