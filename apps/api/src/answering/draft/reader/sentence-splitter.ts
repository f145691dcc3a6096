import { boundaryAtLineEnd, findBoundary } from "./sentence-boundary";

// Patterns only ever see text within these limits, which keeps reading linear in the draft.
export const MAX_SENTENCE_LENGTH = 1000;
const MAX_TAIL_LENGTH = 200;

const LIST_NUMBER = /^[\s*_#]*\d{1,2}$/;

export interface Segment {
  text: string;
  startsLine: boolean;
  /** The draft ended here, so the model may have had more to say. */
  isLast: boolean;
}

/** Cuts text into sentences a character at a time, so that chunks cannot affect the result. */
export class SentenceSplitter {
  private text = "";
  /** From a closing punctuation mark on, while it is unknown whether the sentence ends there. */
  private tail = "";
  private startsLine = true;

  constructor(private readonly onSegment: (segment: Segment) => void) {}

  push(character: string): void {
    if (/[\n\r\v\f\u2028\u2029]/.test(character)) return this.endLine(false);
    if (!this.tail && !this.mayEndAt(character)) return this.append(character);

    this.tail += character;
    const boundary = findBoundary(this.text, this.tail);
    if (boundary === "goes_on") this.reread(this.takeFromTail(1));
    else if (boundary !== "unknown") this.cutAt(boundary);
    else if (this.tail.length > MAX_TAIL_LENGTH) this.cutAt(this.tail.length);
  }

  end(): void {
    this.endLine(true);
  }

  private mayEndAt(character: string): boolean {
    return ".?!…。".includes(character) && !(this.startsLine && LIST_NUMBER.test(this.text));
  }

  private endLine(isLast: boolean): void {
    while (this.tail.slice(boundaryAtLineEnd(this.tail)).trim()) {
      this.cutAt(boundaryAtLineEnd(this.tail));
    }
    this.takeFromTail(this.tail.length);
    this.release(isLast);
    this.startsLine = true;
  }

  private cutAt(boundary: number): void {
    const rest = this.takeFromTail(boundary);
    this.release(false);
    this.reread(rest);
  }

  private takeFromTail(length: number): string {
    const { tail } = this;
    this.tail = "";
    this.append(tail.slice(0, length));
    return tail.slice(length);
  }

  private reread(text: string): void {
    for (const character of text) this.push(character);
  }

  private append(text: string): void {
    if (this.text.length <= MAX_SENTENCE_LENGTH) this.text += text;
  }

  private release(isLast: boolean): void {
    const { text, startsLine } = this;
    this.text = "";
    this.startsLine = false;
    if (text.trim()) this.onSegment({ text, startsLine, isLast });
  }
}
