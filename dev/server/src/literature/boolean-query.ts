const OPERATORS = ["AND", "OR", "NOT"] as const;
type Operator = (typeof OPERATORS)[number];

export interface Term {
  text: string;
  /** PubMed's `[tag]` or Europe PMC's `FIELD:`, in lower case. Empty for bare words. */
  field: string;
}
export type Expression = Term | { operator: Operator; left: Expression; right: Expression };

export class QueryError extends Error {}

type Token = Term | Operator | "(" | ")";

const PUBMED_TOKEN =
  /([()]|\b(?:AND|OR|NOT)\b)|("[^"]*"|[^\s()"[](?:(?!\s(?:AND|OR|NOT)\b)[^()"[])*)\s*(?:\[([^\]]*)\])?/g;
const EUROPE_PMC_TOKEN = /(?:([A-Z_]+):)?([()]|"[^"]*"|\[[^\]]*\]|[^\s()"]+)/g;

function asSymbol(text: string | undefined): Exclude<Token, Term> | undefined {
  return ([...OPERATORS, "(", ")"] as const).find((symbol) => symbol === text);
}

function unquote(text: string): string {
  return text.replaceAll('"', "").trim();
}

/** Operators apply from left to right, and terms side by side are joined by AND. */
function parse(tokens: Token[]): Expression {
  function operand(): Expression {
    const token = tokens.shift();
    if (typeof token === "object") return token;
    if (token !== "(") throw new QueryError(`Expected a term before ${token ?? "the end"}`);
    const group = sequence();
    if (tokens.shift() !== ")") throw new QueryError("Unclosed parenthesis");
    return group;
  }

  function sequence(): Expression {
    let left = operand();
    while (tokens.length > 0 && tokens[0] !== ")") {
      const operator = OPERATORS.find((candidate) => candidate === tokens[0]);
      if (operator) tokens.shift();
      left = { operator: operator ?? "AND", left, right: operand() };
    }
    return left;
  }

  const expression = sequence();
  if (tokens.length > 0) throw new QueryError("Unopened parenthesis");
  return expression;
}

export function parsePubMedQuery(query: string): Expression {
  const withPlainRanges = query.replace(/"([\d/]+)"\[[^\]]+\]\s*:\s*"([\d/]+)"/g, "$1:$2");
  const tokens = [...withPlainRanges.matchAll(PUBMED_TOKEN)].flatMap<Token>(
    ([, symbol, text = "", tag = ""]) =>
      asSymbol(symbol) ??
      (tag || text.startsWith('"') ? [text] : text.trim().split(/\s+/)).map((part) => ({
        text: unquote(part),
        field: tag.toLowerCase(),
      })),
  );
  return parse(tokens);
}

export function parseEuropePmcQuery(query: string): Expression {
  // A field before a parenthesis covers every term inside it.
  const groupFields: string[] = [];
  const matches = query.replace(/\bAND NOT\b/g, "NOT").matchAll(EUROPE_PMC_TOKEN);
  const tokens = [...matches].map<Token>(([, prefix, text = ""]) => {
    const field = prefix?.toLowerCase() ?? groupFields.at(-1) ?? "";
    if (text === "(") groupFields.push(field);
    if (text === ")") groupFields.pop();
    return asSymbol(text) ?? { text: unquote(text), field };
  });
  return parse(tokens);
}
