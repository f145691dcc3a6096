const MAX_TAG_LENGTH = 400;
const TAG_START = /^<[a-z/!|]/i;
// Attributes need a value, so that "TFG <normal y edad >65" stays text.
const TAG = /^<(\/?)([a-z][a-z\d]*)(?:[\s/][\w\s:-]*[a-z]{2}\s?=[^>]*|[\s/]*)>$/i;
const TEMPLATE_TOKEN = /^<\|\w+\|>$/;
const REASONING = /^(think|thinking|thought|reasoning)$/;
const UNSHOWN = /^(script|style)$/;
const BLOCK = /^(p|br|div|li|ul|ol|tr|table|hr|blockquote|h[1-6])$/;

interface Listener {
  text(character: string): void;
  /** A closing tag with no opener: all that came before it was reasoning. */
  reasoningEnded(): void;
}

/** Takes HTML tags, comments and reasoning blocks out of a text, a character at a time. */
export class TagFilter {
  private pending = "";
  private hiddenUntil: string | null = null;

  constructor(private readonly listener: Listener) {}

  push(character: string): void {
    if (this.hiddenUntil) return this.skip(character, this.hiddenUntil);
    if (character === "<") this.flush();
    else if (!this.pending) return this.listener.text(character);

    this.pending += character;
    if (this.pending === "<") return;
    if (this.pending === "<!--") this.hideUntil("-->");
    else if (character === ">") this.closeTag();
    else if (!TAG_START.test(this.pending) || this.pending.length > MAX_TAG_LENGTH) this.flush();
  }

  end(): void {
    if (!this.hiddenUntil) this.flush();
  }

  private skip(character: string, closer: string): void {
    this.pending = (this.pending + character.toLowerCase()).slice(-closer.length);
    if (this.pending === closer) this.hideUntil(null);
  }

  private hideUntil(closer: string | null): void {
    this.hiddenUntil = closer;
    this.pending = "";
  }

  private closeTag(): void {
    const [, closing, name] = TAG.exec(this.pending.toLowerCase()) ?? [];
    if (!name) return this.flush(TEMPLATE_TOKEN.test(this.pending) ? "\n" : this.pending);
    this.pending = "";
    if (closing && REASONING.test(name)) this.listener.reasoningEnded();
    else if (BLOCK.test(name)) this.flush(!closing && /\d/.test(name) ? "\n# " : "\n");
    else if (closing) return;
    else if (name === "sup") this.flush("^");
    else if (REASONING.test(name) || UNSHOWN.test(name)) this.hideUntil(`</${name}>`);
  }

  private flush(text = this.pending): void {
    this.pending = "";
    for (const character of text) this.listener.text(character);
  }
}
