# The token file holds METRICS_TOKEN. Name each server, not the proxy, since each process has figures of its own.
global:
  scrape_interval: 15s
  evaluation_interval: 15s
rule_files: [alerts.yaml]
scrape_configs:
  - job_name: goldsilver
    authorization: { credentials_file: metrics-token }
    static_configs:
      - targets: ["127.0.0.1:4000", "127.0.0.1:4001"]
