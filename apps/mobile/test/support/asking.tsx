import { setImmediate, setTimeout } from "node:timers/promises";
import { queryEndpoints, type Query, type QueryEvent } from "@sustento/shared";
import { anAnsweredQuery } from "@sustento/shared/testing";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions, Linking } from "react-native";
import { App } from "@/App";
import { createMemoryServices } from "./memory-services";

// React Native's mock has text at twice its size.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

export const UNANSWERED = { sources: [], sentences: [], answerText: null };

/** The events that take a query from its submit to this ending. */
export function eventsOf(query: Query): QueryEvent[] {
  const { sources, searchTerms, unavailableOrigins, restatement } = query;
  const { status, failure, countedAgainstQuota, answerText, droppedSentences } = query;
  return [
    { event: "status", data: { status: "searching" } },
    { event: "sources", data: { sources, searchTerms, unavailableOrigins, restatement } },
    { event: "status", data: { status: "drafting" } },
    ...query.sentences.map((data) => ({ event: "sentence" as const, data })),
    { event: "done", data: { status, failure, countedAgainstQuota, answerText, droppedSentences } },
  ];
}

/** A phone whose server starts every question and then waits for the test's events. */
export function createAskingServices() {
  const services = createMemoryServices();
  const started: Query[] = [];
  const start = ({ id, question }: { id: string; question: string }) => {
    const query = anAnsweredQuery({ ...UNANSWERED, id, question, status: "searching" });
    started.push(query);
    services.backend.putQuery(query);
    return query;
  };
  services.backend.on(queryEndpoints.submit, start);
  return { ...services, start, started };
}

export function launch(services: ReturnType<typeof createMemoryServices>, path?: string) {
  if (path) jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`sustento://${path}`);
  return render(<App services={services} />);
}

/** Waits one turn of the timers too, which is when the cache tells the screens. */
export function perform(action: () => unknown) {
  return act(async () => {
    action();
    await setImmediate();
    await setTimeout();
  });
}

export async function press(name: string | RegExp, role = "button") {
  const target = await screen.findByRole(role, { name });
  await perform(() => fireEvent.press(target));
}

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await perform(() => fireEvent.changeText(field, text));
}
