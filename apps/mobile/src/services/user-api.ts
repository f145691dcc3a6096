import type { Endpoint, InputOf, ReplyOf } from "@sustento/shared";
import { isRefusal, type Backend, type StreamRequest } from "./backend";

/** The backend as one signed-in user calls it. */
export interface UserApi {
  call<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<ReplyOf<E>>;
  stream(request: StreamRequest): Promise<void>;
}

export function createUserApi(backend: Backend, token: string, onExpired: () => void): UserApi {
  function noticeExpiry(error: unknown): never {
    if (isRefusal(error, "unauthorized")) onExpired();
    throw error;
  }
  return {
    call: (endpoint, input) => backend.call(endpoint, input, token).catch(noticeExpiry),
    stream: (request) => backend.stream(request, token).catch(noticeExpiry),
  };
}
