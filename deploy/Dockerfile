# From the repository's root: docker build --file deploy/Dockerfile --tag hongpan .
FROM node:22-slim
WORKDIR /app

COPY package.json package-lock.json .npmrc tsconfig.base.json ./
COPY core/package.json core/
COPY server/package.json server/
RUN npm ci --omit=dev --workspace core --workspace server && npm cache clean --force

COPY core core
COPY server server

USER node
ENV HOST=0.0.0.0 PORT=3000
EXPOSE 3000
HEALTHCHECK --start-period=2m CMD ["node", "--eval", \
  "fetch(`http://127.0.0.1:${process.env.PORT}/readyz`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
# Without npm in between, the server receives SIGTERM itself.
CMD ["node", "--import", "tsx", "server/src/main.ts"]
