import { accountEndpoints, authEndpoints } from "@sustento/shared";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { App } from "@/App";
import { BackendUnreachable } from "@/services/backend";
import { createPlatformSignIn } from "@/services/phone/platform-sign-in";
import { createOutbox } from "@/services/sync/outbox";
import { createUserStorage } from "@/services/user-storage";
import { hideSnack } from "@/stores/snack";
import { refusal } from "./support/memory-backend";
import { createMemoryServices } from "./support/memory-services";

// Each provider's sheet, answering as its library does. The token shows what it was asked for.
const mockSheet = { cancelled: false, google: null };
const MockButton = ({ onPress }) => {
  const { Button } = jest.requireActual("react-native");
  return <Button title="Continuar" onPress={onPress} />;
};
jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  AppleAuthenticationButton: (props) => MockButton(props),
  isAvailableAsync: async () => true,
  async signInAsync({ nonce }) {
    if (mockSheet.cancelled) throw { code: "ERR_REQUEST_CANCELED" };
    return { identityToken: `${nonce} for sustento`, authorizationCode: "grant" };
  },
}));
jest.mock("react-native-nitro-google-signin", () => ({
  GoogleSignInButton: (props) => MockButton(props),
  GoogleOneTapSignIn: {
    checkPlayServices: async () => undefined,
    signOut: async () => undefined,
    configure: ({ nonce, webClientId }) => (mockSheet.google = `${nonce} for ${webClientId}`),
    presentExplicitSignIn: async () =>
      mockSheet.cancelled
        ? { type: "cancelled", data: null }
        : { type: "success", data: { idToken: mockSheet.google } },
  },
}));

afterEach(() => act(async () => hideSnack()));

async function press(name: string | RegExp) {
  const buttons = await screen.findAllByRole("button", { name, disabled: false });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

const CODE = "Código de 6 dígitos";
const signedIn = () => screen.findByRole("tab", { name: "Cuenta" });

function aSignedOutPhone() {
  const services = createMemoryServices({ signedIn: false });
  const admission = { token: "token", userId: services.backend.account.id, invite: null };
  services.backend.on(authEndpoints.sendCode, () => ({ resendAfterSeconds: 60 }));
  services.backend.on(authEndpoints.checkInvite, () => ({ exists: true }));
  services.backend.on(authEndpoints.verifyCode, ({ code }) =>
    code === "123456" ? admission : Promise.reject(refusal(400, "code_wrong", "Incorrecto")),
  );
  return services;
}

async function openAccount(services) {
  render(<App services={services} />);
  const tab = await signedIn();
  await act(async () => fireEvent.press(tab));
}

it("carries an invite link and an address through a restart, a wrong code and a lost connection", async () => {
  const services = aSignedOutPhone();
  const { backend } = services;
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce("https://sustento.example/i/k7mq4xpa");
  render(<App services={services} />);
  await press("Aceptar invitación");
  await type("Correo electrónico", "mailto:Ana@unmsm.edu.pe");
  await press("Enviar código");
  await press("Cambiar de correo");
  await press("Enviar código");
  await screen.findByLabelText(CODE);
  expect(backend.inputsTo(authEndpoints.sendCode)).toEqual([{ email: "ana@unmsm.edu.pe" }]);

  screen.unmount();
  render(<App services={services} />);
  await type(CODE, "999999");
  await screen.findByText("Incorrecto");
  expect(screen.getByLabelText(CODE)).toHaveDisplayValue("");

  backend.reachable = false;
  await type(CODE, "98");
  expect(screen.getByLabelText(CODE)).toHaveProp("selection", { start: 2, end: 2 });
  expect(screen.getByLabelText(CODE)).not.toHaveProp("caretHidden");
  await type(CODE, "98123 456");
  await screen.findByText(/No pudimos conectar/);
  backend.reachable = true;
  await press("Verificar");
  await signedIn();
  expect(backend.inputsTo(authEndpoints.verifyCode).at(-1)).toEqual({
    email: "ana@unmsm.edu.pe",
    code: "123456",
    deviceId: "test-device",
    referralCode: "K7MQ4XPA",
  });
  expect([...services.storage.values.values()].join()).not.toContain("unmsm");
});

it("lets a code be typed when no more may be sent, and resent after a minute", async () => {
  const services = aSignedOutPhone();
  const { backend } = services;
  backend.on(authEndpoints.sendCode, () => Promise.reject(refusal(429, "rate_limited")));
  render(<App services={services} />);
  await type("Correo electrónico", "ana@example.com");
  await press("Enviar código");
  await press("Ya tengo un código");
  expect(await screen.findByRole("button", { name: /Reenviar en \d:\d\d/ })).toBeDisabled();

  const { now } = Date;
  const clock = jest.spyOn(Date, "now").mockImplementation(() => now() + 60_000);
  backend.on(authEndpoints.sendCode, () => ({ resendAfterSeconds: 60 }));
  await press("Reenviar código");
  await screen.findByText("Te enviamos otro código.");
  clock.mockRestore();
});

it("signs in with the platform's account, silently when cancelled and by code when asked", async () => {
  const services = { ...aSignedOutPhone(), platformSignIn: createPlatformSignIn() };
  const { backend } = services;
  const provider = Platform.OS === "ios" ? "apple" : "google";
  backend.on(authEndpoints.providers, () => ({ providers: [provider] }));
  backend.on(authEndpoints.nonce, () => ({ nonce: "nonce", audience: "sustento" }));
  backend.on(authEndpoints.platform, () => ({
    status: "code_needed",
    email: "ana@example.com",
    linkTicket: "ticket",
  }));
  render(<App services={services} />);
  mockSheet.cancelled = true;
  await press(/^continuar$/i);
  await waitFor(() => expect(backend.inputsTo(authEndpoints.nonce)).toHaveLength(1));
  await waitFor(() => expect(screen.queryByLabelText("Cargando")).toBeNull());
  expect(screen.queryByRole("alert")).toBeNull();

  mockSheet.cancelled = false;
  await press(/^continuar$/i);
  await type(CODE, "123456");
  await signedIn();
  expect(backend.inputsTo(authEndpoints.platform)).toMatchObject([
    { provider, idToken: "nonce for sustento" },
  ]);
  expect(backend.inputsTo(authEndpoints.verifyCode)).toMatchObject([{ linkTicket: "ticket" }]);
});

it("recovers the account after a failure, then invites, changes the address, downloads and deletes", async () => {
  const services = createMemoryServices();
  const { backend } = services;
  backend.account.invites = { qualified: 2, pending: 1, addresses: ["lu***@uni.edu.pe", null] };
  backend.on(accountEndpoints.read, () => Promise.reject(refusal(503, "unavailable")));
  await openAccount(services);
  await screen.findByText("No pudimos cargar tu cuenta");
  expect(screen.getByRole("button", { name: "Libro de Reclamaciones" })).toBeEnabled();

  backend.on(accountEndpoints.read, () => backend.account);
  await press("Reintentar");
  for (const text of [
    "3 de 10 usadas",
    "Se renueva el 1 feb.",
    "2 de 5 · 1 pendiente",
    "+20 al mes",
    "Cuenta eliminada",
  ]) {
    await screen.findByText(text);
  }
  await press("Invitar");
  expect(services.shared.at(-1)).toContain("https://sustento.example/i/K7MQ4XPA");

  backend.on(accountEndpoints.sendEmailCode, () => ({ resendAfterSeconds: 60 }));
  backend.on(accountEndpoints.changeEmail, ({ email }) =>
    Object.assign(backend.account, { email }),
  );
  await press(/Cambiar correo/);
  await type("Correo nuevo", "ana@uni.edu.pe");
  await press("Enviar código");
  await type(CODE, "123456");
  await screen.findByText("Tu correo ahora es ana@uni.edu.pe");

  const data = { exportedAt: "2027-01-07T12:00:00.000Z", queries: [{ question: "¿Dengue?" }] };
  backend.on(accountEndpoints.exportData, () => data);
  await press("Descargar mis datos");
  await waitFor(() => expect(JSON.parse(services.shared[1].content)).toEqual(data));

  backend.on(accountEndpoints.remove, () => Promise.reject(new BackendUnreachable()));
  await press("Eliminar cuenta");
  await press("Eliminar para siempre");
  await screen.findByText(/No pudimos conectar/);
  await waitFor(() =>
    expect(screen.getByRole("button", { name: "Eliminar cuenta" })).toBeEnabled(),
  );

  backend.on(accountEndpoints.remove, () => undefined);
  await press("Eliminar cuenta");
  await press("Eliminar para siempre");
  await screen.findByText("Eliminamos tu cuenta y tus datos.");
  expect(await services.tokens.read()).toBeNull();
  expect(await services.storage.keys()).toEqual([]);
});

it("signs out offline, after warning of the edits that will be lost", async () => {
  const services = createMemoryServices();
  const storage = createUserStorage(services.storage, services.backend.account.id, () => []);
  await createOutbox(storage).add({ kind: "revokeShare", shareId: "abcdefABCDEF" });
  services.setOnline(false);
  await openAccount(services);
  expect(await screen.findByRole("button", { name: /Eliminar cuenta/ })).toBeDisabled();

  await press("Cerrar sesión");
  await screen.findByText(/1 cambio sin sincronizar/);
  await press("Salir y perder los cambios");
  await screen.findByLabelText("Correo electrónico");
  expect(await services.tokens.read()).toBeNull();
  expect(await services.storage.keys()).toEqual([]);
});

it("tells a signed-in user why an invite link does not apply, and takes a typed code instead", async () => {
  const services = createMemoryServices();
  const { backend } = services;
  backend.account.invitable = true;
  backend.on(authEndpoints.checkInvite, () => ({ exists: true }));
  backend.on(accountEndpoints.acceptInvite, ({ referralCode }) =>
    referralCode === backend.account.referralCode
      ? Promise.reject(refusal(422, "invite_refused", "Es tu propio código"))
      : { ...backend.account, invitable: false },
  );
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce("sustento://i/K7MQ4XPA");
  render(<App services={services} />);
  await press("Aceptar invitación");
  await screen.findByText("Es tu propio código");

  await press("Ahora no");
  fireEvent.press(await signedIn());
  await press("Tengo un código de invitación");
  await type("Código de invitación", "abcd 2345");
  await press("Aplicar código");
  await screen.findByText("Código de invitación aplicado.");
  expect(backend.inputsTo(accountEndpoints.acceptInvite).at(-1)).toEqual({
    referralCode: "ABCD2345",
  });
});
