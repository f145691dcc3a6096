import { queryEndpoints } from "@sustento/shared";
import { anAnsweredQuery } from "@sustento/shared/testing";
import { focusManager } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, DeviceEventEmitter, Dimensions, Linking } from "react-native";
import { BackendUnreachable } from "@/services/backend";
import { usePlansSheetStore } from "@/stores/plans-sheet";
import {
  createAskingServices,
  eventsOf,
  launch,
  perform,
  press,
  type,
  UNANSWERED,
} from "./support/asking";
import { refusal } from "./support/memory-backend";

const FIELD = "Tu pregunta";
const QUESTION = "¿Qué signos de alarma predicen dengue grave?";

let services: ReturnType<typeof createAskingServices>;
beforeEach(() => {
  services = createAskingServices();
});

it("refuses a question that is too short or too long, and cuts nothing", async () => {
  launch(services);
  await type(FIELD, " ¿y ");
  await press("Preguntar");
  expect(screen.getByText("Escribe al menos 3 caracteres")).toBeOnTheScreen();

  await type(FIELD, "a".repeat(1001));
  await press("Preguntar");
  expect(screen.getByText("Escribe como máximo 1000 caracteres")).toBeOnTheScreen();
  expect(screen.getByText("1001/1000")).toBeOnTheScreen();
  expect(services.started).toEqual([]);
});

it("makes room for the button above a small phone's keyboard", async () => {
  const window = Dimensions.get("window");
  const keyboard = (change: string) =>
    perform(() => {
      const event = { endCoordinates: { screenY: 407, height: 260 } };
      for (const when of ["Will", "Did"])
        DeviceEventEmitter.emit(`keyboard${when}${change}`, event);
    });
  launch(services);
  await screen.findByText("Pregunta como a un colega");
  await keyboard("Show");
  await perform(() => Dimensions.set({ window: { ...window, height: 667 } }));
  const whileCramped = screen.queryByText("Pregunta como a un colega");
  await perform(() => Dimensions.set({ window }));
  expect(whileCramped).toBeNull();
  expect(screen.getByText("Pregunta como a un colega")).toBeOnTheScreen();
  await keyboard("Hide");
});

it("goes from an example through searching, sources and drafting to the answer", async () => {
  const events = eventsOf(anAnsweredQuery());
  const emit = (count: number) =>
    perform(() => services.backend.emit(services.started[0].id, ...events.splice(0, count)));
  launch(services);
  await press(QUESTION);
  await press("Preguntar");
  await screen.findByText("Consultando PubMed y Europe PMC");

  await emit(3);
  await screen.findByText("Fuentes · 1 de 2");
  expect(screen.queryByRole("listitem")).toBeNull();
  await emit(1);
  expect(await screen.findByRole("listitem")).toHaveTextContent(/18 % \[1\]/);
  expect(screen.getByRole("button", { name: "Copiar" })).toBeDisabled();

  services.backend.account.quota.remaining = 6;
  await emit(2);
  await screen.findByText("6 de 10 este mes");
  expect(screen.getByRole("button", { name: "Copiar" })).toBeEnabled();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "La respuesta está lista",
  );
  await press("Volver");
  expect(await screen.findByLabelText(FIELD)).toHaveDisplayValue("");
});

it("keeps the draft and its options through a 401 and a restart", async () => {
  const credentials = await services.tokens.read();
  services.backend.on(queryEndpoints.submit, () => Promise.reject(refusal(401, "unauthorized")));
  const app = launch(services);
  await type(FIELD, "Paciente con DNI 45678912 y fiebre");
  expect(screen.getByText(/Parece que hay datos de un paciente/)).toBeOnTheScreen();
  await press("Modo tesis", "switch");
  await press("Preguntar");
  await waitFor(() => expect(screen.queryByLabelText(FIELD)).toBeNull());
  expect(screen.queryByText("Reintentar")).toBeNull();
  app.unmount();

  await services.tokens.write(credentials!);
  launch(services);
  await screen.findByDisplayValue("Paciente con DNI 45678912 y fiebre");
  expect(screen.getByRole("switch")).toBeChecked();
});

it("gives emergency advice at zero quota and offline, and keeps the draft", async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  services.backend.account.quota.remaining = 0;
  launch(services);
  await screen.findByLabelText("0 de 10 este mes");
  await type(FIELD, "Mi papá no respira, ¿qué hago?");
  await perform(() => services.setOnline(false));
  expect(screen.getByRole("button", { name: "Sin conexión" })).toBeDisabled();
  await press("SAMU 106");
  expect(Linking.openURL).toHaveBeenCalledWith("tel:106");

  await perform(() => services.setOnline(true));
  const field = screen.getByLabelText(FIELD);
  await press("Preguntar");
  expect(usePlansSheetStore.getState().open).toBe(true);
  expect(field).toHaveDisplayValue("Mi papá no respira, ¿qué hago?");
  expect(services.started).toEqual([]);
});

it("sends the same id after a lost reply, even one that took the last query", async () => {
  services.backend.on(queryEndpoints.submit, () => {
    services.backend.account.quota.remaining = 0;
    services.backend.on(queryEndpoints.submit, services.start);
    throw new BackendUnreachable();
  });
  launch(services);
  await type(FIELD, QUESTION);
  await press("Preguntar");
  await screen.findByLabelText("0 de 10 este mes");
  await press("Preguntar");
  await screen.findByText("Consultando PubMed y Europe PMC");
  const [first, second] = services.backend.inputsTo(queryEndpoints.submit);
  expect(second).toEqual(first);
});

it("offers the query that runs on another phone, keeping the typed question", async () => {
  const running = anAnsweredQuery({ ...UNANSWERED, status: "searching" });
  services.backend.on(queryEndpoints.submit, () => {
    services.backend.putQuery(running);
    throw refusal(409, "query_running", "En curso", running.id);
  });
  launch(services);
  await type(FIELD, QUESTION);
  await press("Preguntar");
  await press("Ver consulta");
  await screen.findByText("Consultando PubMed y Europe PMC");
  await press("Volver");
  expect(await screen.findByLabelText(FIELD)).toHaveDisplayValue(QUESTION);
  expect(screen.getByRole("button", { name: "Ver consulta" })).toBeEnabled();
});

it("follows a query after a restart, off its screen, and saves each sentence once", async () => {
  const query = anAnsweredQuery();
  const events = eventsOf(query);
  const stream = jest.spyOn(services.backend, "stream");
  services.backend.putQuery({
    ...query,
    status: "drafting",
    sentences: query.sentences.slice(0, 1),
  });
  services.backend.emit(query.id, ...events.slice(0, 4));
  const app = launch(services);
  await screen.findByRole("button", { name: "Ver consulta" });
  await waitFor(() => expect(stream).toHaveBeenCalled());

  await perform(() => [false, true].forEach((focused) => focusManager.setFocused(focused)));
  expect(stream.mock.calls.map(([request]) => request.lastEventId)).toEqual([0, 4]);
  await perform(() => services.backend.emit(query.id, ...events.slice(4)));
  await screen.findByRole("button", { name: "Preguntar" });
  app.unmount();

  services.setOnline(false);
  launch(services, `respuesta/${query.id}`);
  expect(await screen.findAllByRole("listitem")).toHaveLength(2);
});

it("offers Retry while the stream is unreachable, and says when the query is gone", async () => {
  const stream = jest.spyOn(services.backend, "stream").mockRejectedValue(new BackendUnreachable());
  launch(services);
  await type(FIELD, QUESTION);
  await press("Preguntar");
  await screen.findByText(/Perdimos la conexión/);

  await services.backend.call(queryEndpoints.remove, { id: services.started[0].id });
  stream.mockRejectedValue(refusal(404, "not_found"));
  await press("Reintentar");
  expect(await screen.findByText("Esta consulta ya no existe")).toBeOnTheScreen();
  expect(services.started).toHaveLength(1);
});
