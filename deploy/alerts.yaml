# Prometheus rules. docs/runbook.md says what to do about each.
groups:
  - name: goldsilver
    rules:
      - alert: ServerDown
        expr: up{job="goldsilver"} == 0
        for: 1m
      - alert: DatabaseAway
        expr: goldsilver_database_up == 0
        for: 1m
      - alert: RequestsFailing
        expr: sum by (route) (rate(goldsilver_request_seconds_count{status=~"5.."}[5m])) > 0
        for: 10m
      - alert: StalePrice
        expr: max(goldsilver_alert{name="stale_price"}) == 1
        for: 1m
      - alert: PriceHeld
        expr: max(goldsilver_queue_items{name="prices"}) > 0
      - alert: BooksCheckFailed
        expr: max(goldsilver_alert{name="books_wrong"}) == 1
      - alert: CoverLow
        expr: max by (name) (goldsilver_alert{name=~"vault_low|cash_short"}) == 1
      - alert: PayaOverdue
        expr: max(goldsilver_alert{name="paya_overdue"}) == 1
      - alert: CommandsQueueing
        expr: goldsilver_commands_waiting > 1000
        for: 1m
