import { createContext, use } from "react";
import { useStore, type StoreApi } from "zustand";
import type { Services } from "@/services/services";
import type { UserSpace } from "@/services/user-space";
import type { Session } from "@/stores/session";

export const ServicesContext = createContext<Services | null>(null);
export const SessionContext = createContext<StoreApi<Session> | null>(null);
export const UserSpaceContext = createContext<UserSpace | null>(null);

function provided<Value>(value: Value | null, name: string): Value {
  if (!value) throw new Error(`No ${name} is provided here.`);
  return value;
}

export function useServices(): Services {
  return provided(use(ServicesContext), "set of services");
}

export function useSession(): Session {
  return useStore(provided(use(SessionContext), "session"));
}

/** For screens that only a signed-in user reaches. */
export function useUserSpace(): UserSpace {
  return provided(use(UserSpaceContext), "user");
}
