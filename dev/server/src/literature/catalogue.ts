import type { Expression, Term } from "./boolean-query";
import type { StoredRecord } from "./record";
import { TextIndex } from "./text-index";

/** Words to look for in the title and abstract, a test on the record, or either of them. */
export interface Criterion {
  words?: string;
  accepts?: (record: StoredRecord) => boolean;
}

type Interpret = (term: Term) => Criterion;

function wantedTerms(query: Expression): Term[] {
  if (!("operator" in query)) return [query];
  return [query.left, ...(query.operator === "NOT" ? [] : [query.right])].flatMap(wantedTerms);
}

export class Catalogue {
  readonly #records: StoredRecord[];
  readonly #byId: Map<string, StoredRecord>;
  readonly #index: TextIndex;

  constructor(records: StoredRecord[]) {
    this.#records = records;
    this.#byId = new Map(records.map((record) => [record.id, record]));
    this.#index = new TextIndex(
      records.map(({ title, abstract }) => [title, ...abstract.map(({ text }) => text)].join(" ")),
    );
  }

  get(id: string): StoredRecord | undefined {
    return this.#byId.get(id);
  }

  /** Every match, most relevant first. `interpret` knows one database's fields. */
  search(query: Expression, interpret: Interpret): StoredRecord[] {
    const phrases = wantedTerms(query).flatMap((term) => interpret(term).words ?? []);
    return this.#index
      .rank(this.#evaluate(query, interpret), phrases)
      .flatMap((position) => this.#records[position] ?? []);
  }

  /** The positions that match, out of `among`. */
  #evaluate(query: Expression, interpret: Interpret, among = [...this.#records.keys()]): number[] {
    if (!("operator" in query)) return this.#match(interpret(query), among);
    const left = this.#evaluate(query.left, interpret, among);
    const right = this.#evaluate(query.right, interpret, query.operator === "OR" ? among : left);
    if (query.operator === "AND") return right;
    if (query.operator === "OR") return [...new Set([...left, ...right])];
    const unwanted = new Set(right);
    return left.filter((position) => !unwanted.has(position));
  }

  #match({ words = "", accepts }: Criterion, among: number[]): number[] {
    const holdingWords = this.#index.find(words);
    return among.filter((position) => {
      const record = this.#records[position];
      return holdingWords.has(position) || (record && accepts?.(record));
    });
  }
}
