export interface PlatformSignIn {
  provider: "apple" | "google";
}
