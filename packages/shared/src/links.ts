export const APP_SCHEME = "sustento";

/** Pages that the API serves. Shared answers and invites also open in the app. */
export const PAGE_PATHS = {
  sharedAnswer: "/s",
  invite: "/i",
  terms: "/legal/terminos",
  privacy: "/legal/privacidad",
  credits: "/legal/fuentes",
  complaints: "/legal/reclamaciones",
  deleteAccount: "/eliminar-cuenta",
} as const;
