import { lookupEndpoints, THESIS_LIMITS, thesisEndpoints } from "@sustento/shared";
import { aPaper } from "@sustento/shared/testing";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { App } from "@/App";
import { edgePull, landingIndex, stepAside } from "@/lib/drag-geometry";
import { createMemoryServices } from "./support/memory-services";

async function press(name: string | RegExp, role = "button") {
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(target));
}

async function openThesis(services) {
  render(<App services={services} />);
  await press("Tesis", "tab");
}

async function openCollection(papers) {
  const services = createMemoryServices();
  services.thesisServer.seed("Marco teórico", papers);
  await openThesis(services);
  await press(/Marco teórico/);
  return services;
}

it("tells a failed load from an empty list, and creates the first collection", async () => {
  const services = createMemoryServices();
  services.setOnline(false);
  await openThesis(services);
  expect(await screen.findByText("No pudimos cargar tus colecciones")).toBeOnTheScreen();
  await act(async () => services.setOnline(true));
  expect(await screen.findByText("Aún no tienes colecciones")).toBeOnTheScreen();

  await press("Crear colección");
  const name = await screen.findByLabelText("Nombre de la colección");
  await press("Crear colección");
  expect(await screen.findByText("Escribe un nombre")).toBeOnTheScreen();
  await act(async () => fireEvent.changeText(name, "  Anemia  infantil "));
  await press("Crear colección");

  expect(await screen.findByText("Aún no hay referencias")).toBeOnTheScreen();
  await waitFor(() =>
    expect(services.thesisServer.collections()).toMatchObject([{ name: "Anemia infantil" }]),
  );
});

it("reorders, removes and undoes offline, and retries a failed export", async () => {
  const services = await openCollection(
    ["Uno.", "Dos.", "Tres."].map((title) => aPaper({ title })),
  );
  await act(async () => services.setOnline(false));
  await press(/Tres\./);
  expect(screen.getByRole("button", { name: "Bajar" })).toBeDisabled();
  await press("Subir");
  await press("Quitar");
  await press("Deshacer");
  expect(screen.getByText("Pendiente de sincronizar")).toBeOnTheScreen();

  jest.spyOn(services.exporter, "shareFile").mockRejectedValueOnce(new Error("no room"));
  await press("Exportar .rtf");
  await press("Reintentar");
  expect(services.shared).toEqual([
    {
      name: "referencias-marco-teorico.rtf",
      mimeType: "application/rtf",
      uti: "public.rtf",
      content: expect.stringMatching(/Uno.*Tres.*Dos/s),
    },
  ]);
});

it("refuses a reference past the limit before anything is queued", async () => {
  const papers = Array.from({ length: THESIS_LIMITS.referencesPerCollection }, () => aPaper());
  const { backend } = await openCollection(papers);
  backend.on(lookupEndpoints.find, () => ({ papers: [aPaper()], notFound: [], unreadable: [] }));
  await press("Añadir referencias");
  const field = await screen.findByLabelText("PMID, DOI o enlaces");
  await act(async () => fireEvent.changeText(field, "123"));
  await press("Buscar");
  await press("Añadir");
  expect(await screen.findByText(/admite hasta 1000 referencias/)).toBeOnTheScreen();
  expect(backend.inputsTo(thesisEndpoints.apply)).toEqual([]);
});

it("drops a dragged row past the middle of neighbours of any height", () => {
  const rows = [
    { y: 0, height: 100 },
    { y: 100, height: 40 },
    { y: 140, height: 200 },
  ];
  const landing = (y: number) => landingIndex({ y, height: 40 }, 1, (index) => rows[index]);
  expect([-500, 49, 51, 199, 201, 900].map(landing)).toEqual([0, 0, 1, 1, 2, 2]);
  expect([0, 1, 2, 3].map((index) => stepAside(index, { from: 0, to: 2 }))).toEqual([0, -1, -1, 0]);
  expect([-9, 36, 300, 564, 700].map((y) => edgePull(y, 600))).toEqual([-1, -0.5, 0, 0.5, 1]);
});
