import { ModelError } from "../../../model/language-model";
import { citedNumbers } from "../../check/cited-numbers";
import { isSpanish } from "../../check/language";
import { endsInAbbreviation, endsInCapitalLetter } from "./abbreviations";
import { plainText } from "./plain-text";
import { isLabel, soundsLikeReasoning, endsAnswer, startsSkippedLine } from "./segment-kind";
import { MAX_SENTENCE_LENGTH, SentenceSplitter, type Segment } from "./sentence-splitter";
import { TagFilter } from "./tag-filter";

export type Reading = { text: string } | { dropped: "markers" | "language" };

const ADDRESS_OR_TAG =
  /:\/\/|\bwww\.|\w\.(com|org|net|gov|edu|pe|io|info|ly)\b|\b10\.\d{4,}\/|<\/?[a-z]+(>| [a-z]{2,}=)/i;
const MAX_REPEATS = 3;
const CLOSED = /[.?!]["”»')]?$/;

/** Turns a model's streamed prose into whole, plain Spanish sentences with valid markers. */
export class DraftReader {
  private splitter = this.newSplitter();
  private readonly tags = new TagFilter({
    text: (character) => this.splitter.push(character),
    reasoningEnded: () => this.startOver(),
  });
  private readings: Reading[] = [];
  /** What may prove to be reasoning waits here for a `</think>`, or for the draft's end. */
  private held: Reading[] | null = null;
  /** Small models loop, and a sentence said twice is neither news nor a loss. */
  private readonly said = new Set<string>();
  private repeats = 0;
  private skipping: "line" | "rest" | null = null;
  private hasContent = false;
  private hasReleased = false;
  private wasCut = false;

  constructor(private readonly sourceCount: number) {}

  /** The sentences that this chunk completes. */
  read(chunk: string): Reading[] {
    // By code unit, since a chunk may end in the middle of a surrogate pair.
    for (const character of chunk.split("")) this.tags.push(character);
    return this.readings.splice(0);
  }

  finish(reason: "stop" | "length"): Reading[] {
    this.wasCut = reason === "length";
    this.tags.end();
    this.splitter.end();
    return [...this.readings, ...(this.held ?? [])];
  }

  /** Nothing but spacing and reasoning has come. */
  get isEmpty(): boolean {
    return !this.hasContent;
  }

  /** The model only repeats itself now, and would go on until its token limit. */
  get isLooping(): boolean {
    return this.repeats >= MAX_REPEATS && !this.held;
  }

  private newSplitter(): SentenceSplitter {
    return new SentenceSplitter((segment) => this.take(segment));
  }

  private startOver(): void {
    if (this.isLooping) return;
    if (this.hasReleased) throw new ModelError("reasoning_read_as_answer");
    this.splitter = this.newSplitter();
    this.said.clear();
    this.repeats = 0;
    this.held = null;
    this.skipping = null;
    this.hasContent = false;
  }

  private take(segment: Segment): void {
    if (this.skipping === "rest" || this.isLooping) return;
    const text = plainText(segment.text, this.sourceCount);
    const opensInEnglish = !this.hasContent && !isSpanish(text);
    if (!this.hasReleased && (opensInEnglish || soundsLikeReasoning(text))) this.held ??= [];
    this.hasContent = true;

    if (endsAnswer(text)) this.skipping = "rest";
    else if (segment.startsLine) this.skipping = startsSkippedLine(text) ? "line" : null;
    if (this.skipping || isLabel(segment, text)) return;
    if (this.said.has(text)) return void this.repeats++;
    this.said.add(text);
    this.repeats = 0;

    const reading = this.judge(segment, text);
    (this.held ?? this.readings).push(reading);
    this.hasReleased ||= !this.held && "text" in reading;
  }

  private judge(segment: Segment, text: string): Reading {
    const numbers = citedNumbers(text);
    const isCited = numbers.length > 0 && numbers.every((n) => n >= 1 && n <= this.sourceCount);
    if (!isCited || !this.isWhole(segment, text) || ADDRESS_OR_TAG.test(text)) {
      return { dropped: "markers" };
    }
    if (!isSpanish(text)) return { dropped: "language" };
    return { text: text.replace(/\][,;]?$/, "].") };
  }

  private isWhole(segment: Segment, text: string): boolean {
    if (segment.text.length > MAX_SENTENCE_LENGTH || /(…|\.\.\.)$/.test(text)) return false;
    if (!segment.isLast) return true;
    if (!this.wasCut) return CLOSED.test(text) || text.endsWith("]");
    // At the token limit, a full stop may be that of "0.8", "vs." or "H. pylori".
    const words = text.slice(0, -1);
    const mayGoOn = /\d$/.test(words) || endsInAbbreviation(words) || endsInCapitalLetter(words);
    return CLOSED.test(text) && !mayGoOn;
  }
}
