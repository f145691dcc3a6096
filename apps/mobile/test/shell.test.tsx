import { queryEndpoints, shareEndpoints } from "@sustento/shared";
import { anAnsweredQuery } from "@sustento/shared/testing";
import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Linking } from "react-native";
import { askToConfirm } from "@/stores/confirmation";
import { showSnack } from "@/stores/snack";
import { launch, perform } from "./support/asking";
import { refusal } from "./support/memory-backend";
import { createMemoryServices } from "./support/memory-services";

async function press(role: string, name: string) {
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  await perform(() => fireEvent.press(target));
}

it("opens on Ask and moves between the four tabs", async () => {
  launch(createMemoryServices());
  expect(await screen.findByRole("tab", { name: "Preguntar" })).toBeSelected();
  for (const name of ["Tesis", "Cuenta", "Historial"]) {
    await press("tab", name);
    expect(screen.getByRole("tab", { name })).toBeSelected();
  }
  await screen.findByText("Aún no has hecho preguntas");
  await press("button", "Hacer una pregunta");
  expect(screen.getByRole("tab", { name: "Preguntar" })).toBeSelected();
});

it("forgets the token on a 401, and leaves nothing of the user on screen", async () => {
  const services = createMemoryServices();
  services.setOnline(false);
  launch(services);
  await screen.findByRole("tab", { name: "Preguntar" });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Sin conexión");
  await perform(() => {
    showSnack({ tone: "good", text: "Añadida a «Mi tesis»" });
    void askToConfirm({ title: "¿Eliminar «Mi tesis»?", body: "", confirmLabel: "Eliminar" });
  });
  expect(screen.getAllByText(/Mi tesis/)).toHaveLength(2);

  services.backend.on(queryEndpoints.changes, () => Promise.reject(refusal(401, "unauthorized")));
  await perform(() => services.setOnline(true));
  await screen.findByLabelText("Correo electrónico");
  expect(await services.tokens.read()).toBeNull();
  expect(screen.queryAllByText(/Mi tesis/)).toHaveLength(0);
});

it("closes a sheet when a link opens another screen under it", async () => {
  const services = createMemoryServices();
  services.backend.on(shareEndpoints.read, () => anAnsweredQuery());
  launch(services);
  await press("button", "Filtros");
  await screen.findByRole("checkbox", { name: "Perú" });

  const [, openLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await perform(() => openLink({ url: "https://sustento.example/s/AAAAAAAAAAAA" }));
  expect(await screen.findAllByRole("listitem")).toHaveLength(2);
  await press("button", "Volver");
  expect(await screen.findByRole("tab", { name: "Preguntar" })).toBeSelected();
});

it("never calls an unloaded history empty, and lets a screen reader delete a row", async () => {
  const services = createMemoryServices();
  const query = anAnsweredQuery();
  services.backend.putQuery(query);
  services.setOnline(false);
  launch(services, "historial");
  await screen.findByText("No pudimos cargar tu historial");

  await perform(() => services.setOnline(true));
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
  launch(services, "cuenta/enlaces");
  await press("button", "Compartir");
  expect(services.shared).toEqual([url]);

  await perform(() => services.setOnline(false));
  await press("button", "Revocar");
  await screen.findByText(/seguirá activo hasta que la recuperes/);
  await press("button", "Revocar");
  expect(await screen.findByText(/Pendiente de sincronizar/)).toBeOnTheScreen();
});

it("lists the legal pages", async () => {
  launch(createMemoryServices(), "cuenta/legal");
  expect(await screen.findByRole("button", { name: "Política de privacidad" })).toBeOnTheScreen();
});
