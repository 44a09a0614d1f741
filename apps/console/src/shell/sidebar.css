.sidebar {
  color: var(--on-plate-muted);
  & a {
    padding: 1px 8px;
    border-radius: 8px;
    white-space: nowrap;
  }
  & a:hover,
  & a[data-status="active"] {
    color: var(--mantine-color-white);
    background: #36445a;
  }
  & footer button {
    border-color: #4a586e;
    background: none;
    color: inherit;
    font-weight: 400;
    &:hover {
      background: #36445a;
      color: var(--mantine-color-white);
    }
  }
  @media (max-width: 48em) {
    & a {
      padding-block: 10px;
    }
  }
}
