/** The date of the terms and privacy policy that signing in accepts. Change it when they change. */
export const CONSENT_VERSION = "2027-01-07";
