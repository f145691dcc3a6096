import { XmlElement, XmlText, type XmlNode } from "@rgrove/parse-xml";
import { plainText } from "../records/plain-text";

/** Follows a path of direct children: comments and references repeat the same names deeper down. */
export function all(parent: XmlElement | undefined, path: string): XmlElement[] {
  let found = parent ? [parent] : [];
  for (const name of path.split("/")) {
    const named: XmlElement[] = [];
    for (const { children } of found)
      for (const child of children)
        if (child instanceof XmlElement && child.name === name) named.push(child);
    found = named;
  }
  return found;
}

export function first(parent: XmlElement | undefined, path: string): XmlElement | undefined {
  return all(parent, path)[0];
}

export function textOf(element: XmlElement | undefined): string | null {
  return (element && plainText(markupOf(element))) || null;
}

export function textAt(parent: XmlElement | undefined, path: string): string | null {
  return textOf(first(parent, path));
}

export function textsAt(parent: XmlElement | undefined, path: string): string[] {
  return all(parent, path).flatMap((element) => textOf(element) ?? []);
}

export function having(
  elements: XmlElement[],
  attribute: string,
  value: string,
): XmlElement | undefined {
  return elements.find(({ attributes }) => attributes[attribute] === value && isValid(attributes));
}

/** NLM keeps a misprinted name or identifier beside its correction. */
export function isValid(attributes: XmlElement["attributes"]): boolean {
  return attributes.ValidYN !== "N";
}

function childElements(parent: XmlElement): XmlElement[] {
  return parent.children.filter((child) => child instanceof XmlElement);
}

/** The text in order, with only the markup that changes what a figure means. */
function markupOf(node: XmlNode): string {
  if (node instanceof XmlText) {
    return node.parent instanceof XmlElement && node.parent.name.startsWith("mml:")
      ? node.text.trim()
      : node.text;
  }
  if (!(node instanceof XmlElement)) return "";
  switch (node.name) {
    case "sup":
    case "sub":
      return `<${node.name}>${node.text}</${node.name}>`;
    case "mml:msup":
      return `${childElements(node).map(markupOf).join("<sup>")}</sup>`;
    case "mml:mfrac":
      return childElements(node).map(markupOf).join("/");
    case "mml:mspace":
      return " ";
    case "mml:annotation":
      return "";
    default:
      return node.children.map(markupOf).join("");
  }
}
