.whole,
.figure {
  white-space: nowrap;
}
td .figure {
  font-variant-numeric: tabular-nums;
}
.prose,
.lines {
  display: inline-block;
  min-width: 110px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.mark {
  --tone: var(--mantine-color-dimmed);
  padding: 2px 10px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--tone) 11%, var(--mantine-color-body));
  color: var(--tone);
  font-size: 13px;
  white-space: nowrap;
  &[data-tone="good"] {
    --tone: var(--gain);
  }
  &[data-tone="waiting"] {
    --tone: var(--mantine-color-anchor);
    background: var(--gold-wash);
  }
  &[data-tone="bad"] {
    --tone: var(--loss);
  }
}

.pill.pill {
  border-color: transparent;
  border-radius: 15px;
  background: var(--sunken);
  font-weight: 400;
  &:hover {
    border-color: var(--mantine-color-dimmed);
  }
  &[aria-pressed="true"] {
    background: var(--mantine-color-text);
    color: var(--mantine-color-body);
  }
}
.suggestion {
  max-width: min(100%, 320px);
  & bdi {
    overflow: hidden;
    line-height: 2;
    text-overflow: ellipsis;
  }
}

.ruled {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 6px;
  color: inherit;
  text-decoration: none;
  & + & {
    border-top: 1px solid var(--line);
  }
  &:is(a, button):hover,
  &[aria-current="true"] {
    background: var(--sunken);
  }
}

.facts {
  margin: 0;
  & dt {
    flex: 1;
    color: var(--mantine-color-dimmed);
  }
  & dd {
    margin: 0;
  }
}

.sunken {
  padding: 4px 12px;
  border-radius: 10px;
  background: var(--ground);
}

.warning {
  padding: 8px 12px;
  border: 1px solid color-mix(in srgb, var(--loss) 40%, transparent);
  border-radius: 10px;
  background: color-mix(in srgb, var(--loss) 7%, var(--mantine-color-body));
}

.chart {
  margin: 0;
  padding-left: 12px;
}

.plate {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
  overflow: hidden;
  padding: 14px 24px 26px;
  border-radius: 14px;
  background: var(--plate);
  color: var(--on-plate-muted);
  & > div {
    flex: 1;
  }
  & b {
    color: var(--mantine-color-white);
    font-size: 22px;
  }
  & svg {
    position: absolute;
    inset: auto 0 -10px;
    width: 100%;
    height: 32px;
    fill: none;
    stroke: var(--mantine-color-gold-5);
    stroke-width: 0.5;
    opacity: 0.55;
  }
}
