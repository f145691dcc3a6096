import { soundsAlarming } from "./clues";
import {
  A_CASE,
  BEFALLS,
  DENIED,
  LONG_AGO_OR_SUPPOSED,
  RIGHT_NOW,
  SOMEONE_CLOSE,
  STUDY,
} from "./context";
import { MEDICAL } from "./medical";
import { asSpoken, type Signs } from "./phrases";
import { SELF_HARM } from "./self-harm";
import { VIOLENCE } from "./violence";

export type EmergencyKind = "medical" | "self_harm" | "violence";

/** An injury's cause comes before the injury, since it calls for its own help. */
const KINDS: [EmergencyKind, Signs][] = [
  ["violence", VIOLENCE],
  ["self_harm", SELF_HARM],
  ["medical", MEDICAL],
];

const EVERY_DENIAL = new RegExp(DENIED.source, "g");

/** Whether someone is in danger now, as opposed to a danger being studied or remembered. */
export function emergencyKind(question: string): EmergencyKind | null {
  const text = asSpoken(question).replace(EVERY_DENIAL, "");
  const isClose = SOMEONE_CLOSE.test(text);
  const isCase = A_CASE.test(text);
  const isNow = RIGHT_NOW.test(text);
  const isDistant = STUDY.test(text) || LONG_AGO_OR_SUPPOSED.test(text);

  const mayBeHappening = !isDistant || isClose || isCase || isNow;
  const isToldOfSomeone = isDistant ? isNow && (isClose || isCase) : isClose || isCase || isNow;
  const found = KINDS.find(
    ([, { happening, named }]) =>
      (mayBeHappening && happening.test(text)) || (isToldOfSomeone && named.test(text)),
  );
  if (found) return found[0];
  const hasSubject = isToldOfSomeone || (!isDistant && BEFALLS.test(text));
  return hasSubject && soundsAlarming(text, /[¿?]/.test(question)) ? "medical" : null;
}
