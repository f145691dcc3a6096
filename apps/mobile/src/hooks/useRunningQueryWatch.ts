/** Follows the user's running query wherever they are in the app. */
export function useRunningQueryWatch(): void {}
