import { DANGER } from "./clues";
import {
  A_CASE,
  BEFALLS,
  DENIED,
  LONG_AGO_OR_SUPPOSED,
  RIGHT_NOW,
  SOMEONE_CLOSE,
  STUDY,
} from "./context";
import { DESPAIR, OF_ONESELF } from "./despair";
import { MEDICAL } from "./medical";
import { asSpoken, pointsIn, type Signs } from "./phrases";
import { SELF_HARM } from "./self-harm";
import { VIOLENCE } from "./violence";

export type EmergencyKind = "medical" | "self_harm" | "violence";

/** An injury's cause comes before the injury, since it calls for its own help. */
const KINDS: [EmergencyKind, Signs][] = [
  ["violence", VIOLENCE],
  ["self_harm", SELF_HARM],
  ["medical", MEDICAL],
];

const ALARMING = 3;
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

  // Someone who only tells what is happening, and asks nothing, is not after literature.
  const needed = /[¿?]/.test(question) ? ALARMING : ALARMING - 1;
  const hasSubject = isToldOfSomeone || (!isDistant && BEFALLS.test(text));
  const danger = hasSubject ? pointsIn(text, DANGER) : 0;
  const isPersonal = OF_ONESELF.test(text) || (isClose && !isDistant);
  const despair = isPersonal ? pointsIn(text, DESPAIR) : 0;
  if (danger >= needed && despair <= Math.max(danger, ALARMING)) return "medical";
  return despair >= needed ? "self_harm" : null;
}
