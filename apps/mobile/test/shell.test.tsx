import { queryEndpoints, shareEndpoints } from "@sustento/shared";
import { anAnsweredQuery } from "@sustento/shared/testing";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { App } from "@/App";
import { refusal } from "./support/memory-backend";
import { createMemoryServices } from "./support/memory-services";

async function press(role: string, name: string) {
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(target));
}

function launchAt(path: string, services = createMemoryServices()) {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValueOnce(`sustento://${path}`);
  render(<App services={services} />);
}

it("opens on Ask and moves between the four tabs", async () => {
  render(<App services={createMemoryServices()} />);
  expect(await screen.findByRole("tab", { name: "Preguntar" })).toBeSelected();
  for (const name of ["Tesis", "Cuenta", "Historial"]) {
    await press("tab", name);
    expect(screen.getByRole("tab", { name })).toBeSelected();
  }
  await screen.findByText("Aún no has hecho preguntas");
  await press("button", "Hacer una pregunta");
  expect(screen.getByRole("tab", { name: "Preguntar" })).toBeSelected();
});

it("forgets the token and leaves the tabs on a 401", async () => {
  const services = createMemoryServices();
  services.backend.on(queryEndpoints.changes, () => Promise.reject(refusal(401, "unauthorized")));
  render(<App services={services} />);
  await waitFor(async () => expect(await services.tokens.read()).toBeNull());
  await waitFor(() => expect(screen.queryAllByRole("tab")).toHaveLength(0));
});

it("never calls an unloaded history empty, and lets a screen reader delete a row", async () => {
  const services = createMemoryServices();
  const query = anAnsweredQuery();
  services.backend.putQuery(query);
  services.setOnline(false);
  launchAt("historial", services);
  await screen.findByText("No pudimos cargar tu historial");

  await act(async () => services.setOnline(true));
  fireEvent(await screen.findByText(query.question), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await press("button", "Eliminar");
  await screen.findByText("Aún no has hecho preguntas");
  expect(services.backend.inputsTo(queryEndpoints.remove)).toEqual([{ id: query.id }]);
});

it("shares a link again, and says that one revoked offline still lives", async () => {
  const services = createMemoryServices();
  const { id: queryId, question, createdAt } = anAnsweredQuery();
  const url = "https://sustento.example/s/AAAAAAAAAAAA";
  services.backend.on(shareEndpoints.list, () => ({
    shares: [{ id: "AAAAAAAAAAAA", url, queryId, question, createdAt }],
  }));
  launchAt("cuenta/enlaces", services);
  await press("button", "Compartir");
  expect(services.shared).toEqual([url]);

  await act(async () => services.setOnline(false));
  await press("button", "Revocar");
  await screen.findByText(/seguirá activo hasta que la recuperes/);
  await press("button", "Revocar");
  expect(await screen.findByText(/Pendiente de sincronizar/)).toBeOnTheScreen();
});

it("lists the legal pages", async () => {
  launchAt("cuenta/legal");
  expect(await screen.findByRole("button", { name: "Política de privacidad" })).toBeOnTheScreen();
});
