import type { ReactElement } from "react";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { ThemedText } from "./ThemedText";

interface Props {
  text: string | undefined;
  onHero?: boolean;
}

export function FieldProblem({ text, onHero }: Props): ReactElement | null {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <ThemedText role="alert" variant="smallStrong" ink={onHero ? "onHeroAlert" : "bad"}>
      {text}
    </ThemedText>
  );
}
