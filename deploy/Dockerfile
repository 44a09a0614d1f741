# From the repository's root: docker build -f deploy/Dockerfile .
FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack

FROM node:24-bookworm-slim
RUN apt-get update && apt-get install -y --no-install-recommends postgresql-client && rm -rf /var/lib/apt/lists/*
COPY --from=build /source/goldsilver-*.tgz /tmp/
RUN npm install --global /tmp/goldsilver-*.tgz && install -d -o node /data /backups
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["goldsilver"]
CMD ["serve"]
