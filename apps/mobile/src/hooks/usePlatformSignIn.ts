import { authEndpoints } from "@sustento/shared";
import { skipToken, useQuery } from "@tanstack/react-query";
import type { PlatformSignIn } from "@/services/platform-sign-in";
import { useServices } from "./useServices";

/** Null unless both this phone and our server can do it. */
export function usePlatformSignIn(): PlatformSignIn | null {
  const { backend, platformSignIn } = useServices();

  async function isOffered({ provider, isAvailable }: PlatformSignIn): Promise<boolean> {
    if (!(await isAvailable())) return false;
    return (await backend.call(authEndpoints.providers, {})).providers.includes(provider);
  }

  const { data: offered } = useQuery({
    queryKey: ["platform-sign-in"],
    queryFn: platformSignIn ? () => isOffered(platformSignIn) : skipToken,
  });
  return offered ? platformSignIn : null;
}
