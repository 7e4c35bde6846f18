export const colors = {
  ground: "#000",
  text: "#fff",
  secondary: "#a7a7a7",
  accent: "#ffaa00",
  accentWash: "rgba(255,170,0,0.16)",
  danger: "#ff4444",
  row: "rgba(255,255,255,0.05)",
  raised: "#161616",
  outline: "rgba(255,255,255,0.22)",
  scrim: "rgba(0,0,0,0.7)",
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const radius = { row: 12, thumbnail: 19, pill: 999 };

/** The least size of anything that can be tapped. */
export const TOUCH = 44;

/** Text in rows of fixed height grows this far with the system's text size. */
export const TIGHT_TEXT_GROWTH = 1.15;

/** The title bar never scrolls away, so its text must leave room for the screen. */
export const TITLE_TEXT_GROWTH = 1.5;

const regular = { fontFamily: "Inter-Regular", color: colors.text };
const strong = { fontFamily: "Inter-SemiBold", color: colors.text };

export const type = {
  title: { ...strong, fontSize: 18 },
  strong: { ...strong, fontSize: 15 },
  body: { ...regular, fontSize: 16 },
  secondary: {
    ...regular,
    fontSize: 15,
    lineHeight: 21,
    color: colors.secondary,
  },
  caption: { ...regular, fontSize: 13, color: colors.secondary },
  warning: { ...regular, fontSize: 13, color: colors.accent },
  small: { ...strong, fontSize: 11 },
  number: { ...strong, fontSize: 13, fontVariant: ["tabular-nums"] },
};

export const layout = {
  fill: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  centred: { alignItems: "center", justifyContent: "center" },
  row: { flexDirection: "row", alignItems: "center" },
  column: {
    width: "100%",
    maxWidth: 640,
    alignSelf: "center",
    padding: space.l,
    gap: space.m,
  },
  panel: {
    backgroundColor: colors.row,
    borderRadius: radius.row,
    padding: space.m,
  },
};

/** A screen's main button, pinned under its content. */
export const footer = { ...layout.column, paddingVertical: space.s };
