import { Platform } from "react-native";
import type { PlatformSignIn } from "../platform-sign-in";
import { appleSignIn } from "./apple-sign-in";
import { googleSignIn } from "./google-sign-in";

export function createPlatformSignIn(): PlatformSignIn {
  return Platform.OS === "ios" ? appleSignIn : googleSignIn;
}
