import {
  citesRetracted,
  filterKeys,
  PAGE_PATHS,
  paperTags,
  searchSummary,
  splitAtMarkers,
  type Sentence,
  type SharedAnswer,
} from "@sustento/shared";
import { html } from "hono/html";
import { t } from "../i18n";
import { openInAppButton } from "./app-buttons";
import { longDate } from "./dates";
import { emergencyAdvice } from "./emergency-advice";
import type { Markup, Page } from "./layout";

function sourceCard(source: SharedAnswer["sources"][number], sentences: Sentence[]): Markup {
  const citedIn = sentences.flatMap(({ citations }, index) =>
    citations.some(({ number }) => number === source.number) ? index + 1 : [],
  );
  const tags = paperTags(source).map(
    ({ key, tone }) => html`<span class="tag tone-${tone}">${t(`evidence:${key}`)}</span>`,
  );
  const returns = citedIn.map(
    (number) =>
      html`<a class="link" href="#frase-${number}">${t("pages:shared.backTo", { number })}</a>`,
  );
  return html`<li class="card source" id="fuente-${source.number}">
    <div class="tags"><span class="number tone-brand">${source.number}</span>${tags}</div>
    <h3 class="reading" lang="en">${source.title}</h3>
    <div class="row">
      <span class="reading"
        >${[source.journalAbbreviation ?? source.journal, source.year].filter(Boolean).join(" · ")}</span
      >
      <a class="link" href="${source.url}" rel="noreferrer"
        >${t(`evidence:origins.${source.origin}`)}</a
      >
    </div>
    <div class="row returns">${returns}</div>
  </li>`;
}

function marker(number: number): Markup {
  const label = t("pages:shared.source", { number });
  return html`<a class="tone-brand" href="#fuente-${number}" aria-label="${label}">[${number}]</a>`;
}

function sentenceLine({ text }: Sentence, index: number): Markup {
  const parts = splitAtMarkers(text).map((part) =>
    typeof part === "number" ? marker(part) : part,
  );
  return html`<p class="sentence" id="frase-${index + 1}">${parts}</p>`;
}

function howItWasMade(answer: SharedAnswer): string[] {
  const filters = filterKeys(answer.filters).map((key) => t(`evidence:${key}`));
  return [
    t("evidence:searched", { terms: searchSummary(answer.searchTerms) }),
    ...(filters.length > 0 ? [t("pages:shared.filters", { filters: filters.join(" · ") })] : []),
    ...answer.unavailableOrigins.map((origin) =>
      t("evidence:originDown", { origin: t(`evidence:origins.${origin}`) }),
    ),
    ...(answer.droppedSentences > 0
      ? [t("evidence:dropped", { count: answer.droppedSentences })]
      : []),
    t("evidence:scope"),
    t("pages:shared.byModel"),
  ];
}

export function sharedAnswerPage(id: string, answer: SharedAnswer): Page {
  return {
    title: t("pages:shared.title"),
    body: html`
      <div class="hero">
        <p class="overline">${t("pages:shared.asked", { date: longDate(answer.createdAt) })}</p>
        <h1 class="reading">${answer.question}</h1>
      </div>
      ${emergencyAdvice(answer.question)}
      <h2 class="overline">${t("pages:shared.sources", { count: answer.sources.length })}</h2>
      <ol class="rail">
        ${answer.sources.map((source) => sourceCard(source, answer.sentences))}
      </ol>
      ${citesRetracted(answer) && html`<p class="notice tone-bad">${t("evidence:retractedSince")}</p>`}
      <h2 class="overline">${t("evidence:answerHeading")}</h2>
      <div class="card reading">${answer.sentences.map(sentenceLine)}</div>
      <div class="fine">${howItWasMade(answer).map((line) => html`<p>${line}</p>`)}</div>
      <p class="notice tone-brand">${t("evidence:disclaimer")}</p>
      ${openInAppButton(`${PAGE_PATHS.sharedAnswer}/${id}`)}
    `,
  };
}
