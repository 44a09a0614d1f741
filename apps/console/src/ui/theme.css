@font-face {
  font-family: Vazirmatn;
  src: url("vazirmatn/fonts/webfonts/Vazirmatn-Regular.woff2");
  font-display: swap;
}
@font-face {
  font-family: Vazirmatn;
  src: url("vazirmatn/fonts/webfonts/Vazirmatn-Bold.woff2");
  font-weight: 600 700;
  font-display: swap;
}

/* Vazirmatn leaves room below for Persian letters, so Latin ones sit high beside an icon or in a button. */
@font-face {
  font-family: "Vazirmatn Centred";
  src: url("vazirmatn/fonts/webfonts/Vazirmatn-Regular.woff2");
  font-display: swap;
  ascent-override: 111%;
  descent-override: 45%;
}
@font-face {
  font-family: "Vazirmatn Centred";
  src: url("vazirmatn/fonts/webfonts/Vazirmatn-Bold.woff2");
  font-weight: 600 700;
  font-display: swap;
  ascent-override: 111%;
  descent-override: 45%;
}
:root[lang="en"] {
  --typeface: "Vazirmatn Centred";
}

body {
  background: var(--ground);
  font-size: 14px;
}

.lucide {
  flex: none;
  stroke-width: 1.75;
}

/* What is typed takes the direction of its own first letter. */
textarea,
input:not([dir]) {
  unicode-bidi: plaintext;
}

.mantine-Input-wrapper[data-variant="default"]:not([data-error]) {
  --input-bd: var(--outline);
}

.mantine-Skeleton-root::before {
  background: none;
}
.mantine-Skeleton-root::after {
  background: var(--line);
}

.rdp-root.rdp-root {
  --rdp-accent-color: var(--mantine-color-anchor);
  --rdp-day-height: 34px;
  --rdp-day-width: 34px;
  --rdp-day_button-height: 32px;
  --rdp-day_button-width: 32px;
}
