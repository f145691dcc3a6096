import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_500Medium } from "@expo-google-fonts/outfit/500Medium";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";
import { Outfit_700Bold } from "@expo-google-fonts/outfit/700Bold";
import type { TextStyle } from "react-native";

export const FONT_FILES = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_600SemiBold,
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_600SemiBold,
  Outfit_700Bold,
};

// Outfit has no Greek, no ≥ or ≤ and no italic, so Inter sets whatever users or papers wrote.
export const font = {
  regular: "Outfit_400Regular",
  medium: "Outfit_500Medium",
  semibold: "Outfit_600SemiBold",
  bold: "Outfit_700Bold",
  reading: "Inter_400Regular",
  readingItalic: "Inter_400Regular_Italic",
  readingSemibold: "Inter_600SemiBold",
} satisfies Record<string, keyof typeof FONT_FILES>;

function face(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

export const typeScale = {
  display: face(font.bold, 36, 40),
  title: face(font.bold, 28, 32),
  heading: face(font.semibold, 20, 28),
  subhead: face(font.semibold, 17, 24),
  label: face(font.semibold, 15, 22),
  body: face(font.regular, 15, 22),
  bodyMedium: face(font.medium, 15, 22),
  small: face(font.regular, 13, 18),
  smallStrong: face(font.semibold, 13, 18),
  tag: face(font.semibold, 12, 16),
  overline: { ...face(font.bold, 11, 14), letterSpacing: 1.2, textTransform: "uppercase" },
  question: face(font.readingSemibold, 18, 24),
  answer: face(font.reading, 16, 25),
  row: face(font.reading, 14, 20),
  rowStrong: face(font.readingSemibold, 14, 20),
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof typeScale;
