import { billingEndpoints, PRO_PRODUCT_ID } from "@sustento/shared";
import { focusManager } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";
import { closePlans, openPlans, usePlansSheetStore } from "@/stores/plans-sheet";
import { launch, perform, press } from "./support/asking";
import { refusal } from "./support/memory-backend";
import { createMemoryServices } from "./support/memory-services";

const SUBSCRIBE = "Suscribirme a Pro";
const button = (name: string) => screen.findByRole("button", { name });

async function showPlans(services: ReturnType<typeof createMemoryServices>) {
  launch(services);
  await screen.findByLabelText("Tu pregunta");
  await perform(openPlans);
}

async function returnToApp() {
  await perform(() => focusManager.setFocused(false));
  await perform(() => focusManager.setFocused(true));
}

beforeEach(closePlans);

test("a failed price, a cancellation and a failure change nothing; a purchase closes the sheet", async () => {
  const services = createMemoryServices();
  const { backend, billing } = services;
  let failPrice: (error: Error) => void;
  billing.getPlans.mockReturnValueOnce(new Promise((_resolve, reject) => (failPrice = reject)));
  await showPlans(services);
  await screen.findByLabelText("Cargando el precio");
  expect(await button(SUBSCRIBE)).toBeDisabled();
  await perform(() => failPrice(new Error("no store")));
  await press("Reintentar");
  await screen.findByText("S/ 19.90 al mes");

  billing.purchase.mockRejectedValueOnce(new Error("declined")).mockResolvedValueOnce("cancelled");
  await press(SUBSCRIBE);
  await screen.findByText(/La compra no se completó/);
  await press(SUBSCRIBE);
  expect(screen.queryByText(/La compra no se completó/)).toBeNull();
  expect(backend.inputsTo(billingEndpoints.report)).toEqual([]);
  expect(usePlansSheetStore.getState().open).toBe(true);

  await waitFor(async () => expect(await button(SUBSCRIBE)).toBeEnabled());
  await press(SUBSCRIBE);
  await screen.findByText("Ya tienes Sustento Pro", { includeHiddenElements: true });
  await screen.findByLabelText("297 de 300 este mes", { includeHiddenElements: true });
  expect(billing.purchase).toHaveBeenLastCalledWith(PRO_PRODUCT_ID, backend.account.id);
  expect(billing.held).toMatchObject([{ finished: true }]);
  expect(usePlansSheetStore.getState().open).toBe(false);
});

test("a paid purchase stays unfinished until the backend confirms it, on returning to the app", async () => {
  const services = createMemoryServices();
  const { backend, billing } = services;
  backend.on(billingEndpoints.report, () => Promise.reject(refusal(503, "unavailable")));
  await showPlans(services);
  await screen.findByText("S/ 19.90 al mes");
  await press(SUBSCRIBE);
  await screen.findByText(/no necesitas pagar de nuevo/);
  expect(billing.held).toMatchObject([{ finished: false }]);

  backend.on(billingEndpoints.report, billing.grant);
  await returnToApp();
  await button("Gestionar suscripción");
  expect(screen.queryByText(/no necesitas pagar de nuevo/)).toBeNull();
  expect(billing.held).toMatchObject([{ finished: true }]);

  const sent = backend.inputsTo(billingEndpoints.report).length;
  await press("Gestionar suscripción");
  await returnToApp();
  expect(billing.manage).toHaveBeenCalledTimes(1);
  expect(backend.inputsTo(billingEndpoints.report)).toHaveLength(sent);
});

test("a pending purchase gives Pro only when the store announces it", async () => {
  const services = createMemoryServices();
  const { backend, billing } = services;
  billing.purchase.mockResolvedValueOnce("pending");
  await showPlans(services);
  await screen.findByText("S/ 19.90 al mes");
  await press(SUBSCRIBE);
  await screen.findByText(/Tu pago está pendiente/);
  expect(backend.account.plan).toBe("free");

  billing.sell();
  await perform(billing.announce);
  await button("Gestionar suscripción");
});

test("at launch, a refused purchase does not hold up an unfinished one", async () => {
  const services = createMemoryServices();
  const { backend, billing } = services;
  const [refused] = [billing.sell(), billing.sell()];
  backend.on(billingEndpoints.report, ({ receipt }) =>
    receipt === refused.receipt
      ? Promise.reject(refusal(422, "purchase_invalid"))
      : billing.grant(),
  );
  backend.on(billingEndpoints.read, () => ({ stores: ["memory"], subscribedIn: "another" }));
  launch(services);
  await screen.findByLabelText("297 de 300 este mes");
  expect(billing.held).toMatchObject([{ finished: false }, { finished: true }]);

  await perform(openPlans);
  await screen.findByText(/Contrataste Pro en otra tienda/);
});

test("a subscriber of the other store is not sold Pro again, even on an old copy of the account", async () => {
  const services = createMemoryServices();
  services.backend.on(billingEndpoints.read, () => ({
    stores: ["memory"],
    subscribedIn: "another",
  }));
  await showPlans(services);
  await screen.findByText(/Contrataste Pro en otra tienda/);
  expect(screen.queryByText(SUBSCRIBE)).toBeNull();
});

test("the sheet says why nothing can be bought or restored", async () => {
  const services = createMemoryServices();
  const { backend, billing } = services;
  backend.on(billingEndpoints.read, () => ({ stores: [], subscribedIn: null }));
  await showPlans(services);
  await screen.findByText(/La tienda no está disponible/);
  expect(await button(SUBSCRIBE)).toBeDisabled();

  await press("Restaurar compras");
  await screen.findByText(/No encontramos una suscripción activa/);
  billing.sell();
  const taken = refusal(409, "purchase_taken", "Pertenece a otra cuenta.");
  backend.on(billingEndpoints.report, () => Promise.reject(taken));
  await press("Restaurar compras");
  await screen.findByText(taken.message);

  await perform(() => services.setOnline(false));
  await screen.findByText(/Conéctate para suscribirte/);
  expect(await button("Restaurar compras")).toBeDisabled();
});
