import { queryEndpoints } from "@sustento/shared";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { App } from "@/App";
import { refusal } from "./support/memory-backend";
import { createMemoryServices } from "./support/memory-services";

it("opens on Ask and moves between the four tabs", async () => {
  render(<App services={createMemoryServices()} />);
  expect(await screen.findByRole("tab", { name: "Preguntar" })).toBeSelected();
  for (const name of ["Historial", "Tesis", "Cuenta"]) {
    await act(async () => fireEvent.press(screen.getByRole("tab", { name })));
    expect(screen.getByRole("tab", { name })).toBeSelected();
  }
});

it("forgets the token and leaves the tabs on a 401", async () => {
  const services = createMemoryServices();
  services.backend.on(queryEndpoints.changes, () => Promise.reject(refusal(401, "unauthorized")));
  render(<App services={services} />);
  await waitFor(async () => expect(await services.tokens.read()).toBeNull());
  await waitFor(() => expect(screen.queryAllByRole("tab")).toHaveLength(0));
});
