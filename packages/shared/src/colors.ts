// Raw scales feed the roles below. The app, the public pages and the mails read only the roles.
const slate = {
  50: "#F8FAFC",
  100: "#F1F5F9",
  200: "#E2E8F0",
  300: "#CBD5E1",
  400: "#94A3B8",
  450: "#7C8CA3",
  500: "#64748B",
  550: "#5B6B82",
  600: "#475569",
  800: "#1E293B",
  900: "#0F172A",
  950: "#020617",
};
const sky = {
  50: "#F0F9FF",
  100: "#E0F2FE",
  300: "#7DD3FC",
  400: "#38BDF8",
  500: "#0EA5E9",
  700: "#0369A1",
  950: "#0F2B45",
};
const emerald = { 100: "#D1FAE5", 300: "#6EE7B7", 400: "#34D399", 700: "#047857", 950: "#14313A" };
const amber = { 100: "#FEF3C7", 400: "#FBBF24", 800: "#92400E", 950: "#302F29" };
const red = { 100: "#FEE2E2", 400: "#F87171", 700: "#B91C1C", 950: "#302434" };
const violet = { 100: "#EDE9FE", 300: "#C4B5FD", 700: "#6D28D9", 950: "#242747" };
const ocean = { navy: "#0B2B64", blue: "#0C5C8C", teal: "#0B6670" };
const white = "#FFFFFF";

const light = {
  canvas: sky[50],
  card: white,
  well: slate[100],
  text: slate[900],
  secondary: slate[600],
  faint: slate[550],
  divider: slate[200],
  fieldEdge: slate[450],
  brand: sky[700],
  brandTint: sky[100],
  onBrand: white,
  good: emerald[700],
  goodTint: emerald[100],
  caution: amber[800],
  cautionTint: amber[100],
  bad: red[700],
  badTint: red[100],
  study: violet[700],
  studyTint: violet[100],
};

export type ColorRoles = typeof light;

const dark: ColorRoles = {
  canvas: slate[950],
  card: slate[900],
  well: slate[800],
  text: slate[50],
  secondary: slate[300],
  faint: slate[400],
  divider: slate[800],
  fieldEdge: slate[500],
  brand: sky[400],
  brandTint: sky[950],
  onBrand: slate[950],
  good: emerald[400],
  goodTint: emerald[950],
  caution: amber[400],
  cautionTint: amber[950],
  bad: red[400],
  badTint: red[950],
  study: violet[300],
  studyTint: violet[950],
};

export const COLOR_SCHEMES = { light, dark };

/** The gradient hero and what sits on it, the same in both schemes. */
export const HERO_COLORS = {
  gradient: [ocean.navy, ocean.blue, ocean.teal],
  logoGradient: [sky[500], ocean.blue, ocean.teal],
  glowTop: sky[400],
  glowBottom: sky[500],
  text: white,
  softText: sky[100],
  alertText: amber[100],
  glassFill: "rgba(255, 255, 255, 0.08)",
  glassEdge: "rgba(255, 255, 255, 0.2)",
  fieldEdge: "rgba(255, 255, 255, 0.65)",
  ring: sky[300],
  switchOn: emerald[300],
  switchThumb: ocean.navy,
  buttonText: sky[700],
} as const;
