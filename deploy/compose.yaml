# deploy/.env holds DOMAIN, POSTGRES_PASSWORD, SECRET_KEYS and the providers' variables.
services:
  database:
    # The same major version as the image's pg_dump.
    image: postgres:15
    restart: always
    environment:
      POSTGRES_USER: goldsilver
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ["database:/var/lib/postgresql/data"]
    healthcheck:
      test: ["CMD", "pg_isready", "-h", "127.0.0.1", "-U", "goldsilver"]
      interval: 2s
      retries: 30
  server:
    build: { context: .., dockerfile: deploy/Dockerfile }
    restart: always
    env_file: .env
    environment:
      DATABASE_URL: postgres://goldsilver@database/goldsilver
      # Apart from the address, where a / or # in it would have to be escaped.
      PGPASSWORD: ${POSTGRES_PASSWORD}
      PUBLIC_URL: https://${DOMAIN:?}
      # Only the proxy can reach the server, from the private network of this file.
      TRUSTED_PROXIES: uniquelocal
    volumes: ["files:/data", "backups:/backups"]
    stop_grace_period: 45s
    depends_on:
      database: { condition: service_healthy }
  proxy:
    image: caddy:2
    restart: always
    environment:
      DOMAIN: ${DOMAIN}
      SERVERS: server:4000
    ports: ["80:80", "443:443"]
    volumes: ["./Caddyfile:/etc/caddy/Caddyfile:ro", "certificates:/data"]
volumes: { database: {}, files: {}, backups: {}, certificates: {} }
