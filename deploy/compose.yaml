# One server and its PostgreSQL. From the repository's root, with POSTGRES_PASSWORD added to .env:
#   docker compose --env-file .env --file deploy/compose.yaml up --detach --build
name: hongpan

services:
  api:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    env_file: ../.env
    environment:
      DATABASE_URL: postgres://hongpan:${POSTGRES_PASSWORD}@database:5432/hongpan
      HOST: 0.0.0.0
      PORT: 3000
    ports:
      # On loopback only, for the reverse proxy on this host. The server sees that proxy at the
      # gateway address of the Docker network, so TRUSTED_PROXIES must name that address.
      - 127.0.0.1:3000:3000
    depends_on:
      database:
        condition: service_healthy
    init: true
    restart: unless-stopped
    stop_grace_period: 15s

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: hongpan
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env, with openssl rand -hex 32}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, hongpan]
      interval: 5s
    restart: unless-stopped

volumes:
  database:
