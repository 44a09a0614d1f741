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

body {
  background: var(--ground);
  font-size: 14px;
  font-variant-numeric: tabular-nums;
}

.sidebar a {
  color: #c3c9d3;
  border-radius: 8px;
  padding-block: 3px;
}
.sidebar a:hover,
.sidebar a[data-status="active"] {
  color: #fffdf9;
  background: #2b3749;
}
