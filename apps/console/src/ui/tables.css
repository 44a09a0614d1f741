th.mantine-Table-th {
  color: var(--mantine-color-dimmed);
  font-size: 13px;
  font-weight: 400;
}

.figures,
.rows {
  position: relative;
  overflow-x: auto;
}
.figures {
  font-variant-numeric: tabular-nums;
}

@media (width < 48em) {
  .stacks {
    & thead {
      display: none;
    }
    & tr {
      display: block;
      padding: 8px var(--sides, 0);
    }
    & td {
      display: flex;
      align-items: baseline;
      gap: 16px;
      padding: 3px 0;
      &[data-label]::before {
        content: attr(data-label);
        flex: 1 0 auto;
        color: var(--mantine-color-dimmed);
        text-align: start;
      }
      &:empty {
        display: none;
      }
    }
  }
  .rows {
    --sides: 16px;
  }
  .lines {
    text-align: end;
  }
  .actions > div {
    flex-wrap: wrap;
    justify-content: start;
  }
}

@media (width >= 48em) {
  .figures {
    & :is(th, td):first-child {
      padding-inline-start: 0;
    }
    & :is(th, td):not(:first-child) {
      padding-inline-end: 0;
      text-align: right;
    }
    & td:not(:first-child) {
      white-space: nowrap;
    }
  }

  .rows {
    & tr {
      height: 40px;
      background: var(--mantine-color-body);
    }
    & tbody tr:hover {
      background: var(--mantine-color-default-hover);
    }
    & tr > :first-child {
      padding-inline-start: 16px;
    }
    & tr > :last-child {
      padding-inline-end: 12px;
    }
    /* A figure ends where the next column's words begin. */
    &:dir(ltr) [data-figure="true"] + [data-figure="false"] {
      padding-inline-start: 24px;
    }
    /* Text in the other script wraps under its heading. */
    &:dir(ltr) .prose {
      text-align: left;
    }
    &:dir(rtl) .prose {
      text-align: right;
    }
    & .actions {
      width: 0;
      background: inherit;
      @media (min-width: 62em) {
        position: sticky;
        inset-inline-end: 0;
      }
    }
  }
}
