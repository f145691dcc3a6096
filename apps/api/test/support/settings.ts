import { readSettings, type Environment } from "../../src/settings";

export const TEST_ENVIRONMENT = {
  DATABASE_URL: "postgres://localhost/unused",
  DATABASE_POOL_SIZE: "6",
  PUBLIC_URL: "https://sustento.example",
  PORT: "0",
  APP_SECRET: "a-secret-that-only-the-tests-ever-use",
  SMTP_URL: "smtp://mail.invalid",
  MAIL_FROM: "Sustento <hola@sustento.example>",
  CONTACT_EMAIL: "contacto@sustento.example",
  MODEL_URL: "http://model.invalid/v1",
  MODEL_NAME: "test",
  PUBMED_URL: "http://pubmed.invalid",
  EUROPEPMC_URL: "http://europepmc.invalid",
  LOG_LEVEL: "silent",
};

export function testSettings(overrides: Environment = {}) {
  return readSettings({ ...TEST_ENVIRONMENT, ...overrides });
}
