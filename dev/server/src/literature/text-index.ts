import { foldText } from "@sustento/shared";

const BM25 = { k1: 1.2, b: 0.75 };

function singular(word: string): string {
  return word.length > 3 ? word.replace(/ies$/, "y").replace(/(?<![isu])s$/, "") : word;
}

function wordsOf(text: string): string[] {
  return (foldText(text).match(/[\p{L}\p{N}]+/gu) ?? []).map(singular);
}

function spaced(words: string[]): string {
  return ` ${words.join(" ")} `;
}

export function hasPhrase(text: string, phrase: string): boolean {
  return spaced(wordsOf(text)).includes(spaced(wordsOf(phrase)));
}

/** An inverted index that ignores case, accents, punctuation and plural endings. */
export class TextIndex {
  /** How often each word occurs in each document. */
  readonly #postings = new Map<string, Map<number, number>>();
  readonly #documents: { text: string; length: number }[];
  readonly #meanLength: number;

  constructor(texts: string[]) {
    this.#documents = texts.map((text, position) => {
      const words = wordsOf(text);
      for (const word of words) {
        const counts = this.#countsOf(word);
        this.#postings.set(word, counts.set(position, (counts.get(position) ?? 0) + 1));
      }
      return { text: spaced(words), length: words.length };
    });
    this.#meanLength = this.#documents.reduce((sum, { length }) => sum + length, 0) / texts.length;
  }

  /** The positions of the documents that hold these words in a row. */
  find(phrase: string): Set<number> {
    const words = wordsOf(phrase);
    const wanted = spaced(words);
    const [rarest] = words.map((word) => this.#countsOf(word)).sort((a, b) => a.size - b.size);
    return new Set(
      [...(rarest?.keys() ?? [])].filter(
        (position) => words.length === 1 || this.#documents[position]?.text.includes(wanted),
      ),
    );
  }

  /** Orders documents by BM25 over the distinct words of these phrases. */
  rank(positions: number[], phrases: string[]): number[] {
    const words = [...new Set(phrases.flatMap(wordsOf))];
    return positions
      .map((position) => ({
        position,
        score: words.reduce((sum, word) => sum + this.#weight(word, position), 0),
      }))
      .sort((a, b) => b.score - a.score || a.position - b.position)
      .map(({ position }) => position);
  }

  #countsOf(word: string): Map<number, number> {
    return this.#postings.get(word) ?? new Map<number, number>();
  }

  #weight(word: string, position: number): number {
    const { k1, b } = BM25;
    const counts = this.#countsOf(word);
    const count = counts.get(position) ?? 0;
    const relativeLength = (this.#documents[position]?.length ?? 0) / this.#meanLength;
    const rarity = Math.log((this.#documents.length + 1) / (counts.size + 0.5));
    return (rarity * count * (k1 + 1)) / (count + k1 * (1 - b + b * relativeLength));
  }
}
