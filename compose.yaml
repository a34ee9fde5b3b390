name: twinleaf

x-database-url: &database-url
  DATABASE_URL: postgresql://twinleaf:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/twinleaf

services:
  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: twinleaf
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    # Keeps row contents out of PostgreSQL's own error log.
    command: [postgres, -c, log_error_verbosity=terse]
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, twinleaf]
      interval: 5s
      retries: 20

  migration:
    build: server
    command: [alembic, upgrade, head]
    environment: *database-url
    depends_on:
      database:
        condition: service_healthy

  api:
    build: server
    restart: unless-stopped
    env_file: .env
    environment:
      <<: *database-url
      # The proxy on the host reaches this container through Docker's private gateway address.
      FORWARDED_ALLOW_IPS: 10.0.0.0/8,172.16.0.0/12,192.168.0.0/16
    ports:
      - 127.0.0.1:8000:8000
    volumes:
      - media:/var/lib/twinleaf/media
    healthcheck:
      test:
        [
          CMD,
          python,
          -c,
          "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')",
        ]
      interval: 30s
    depends_on:
      migration:
        condition: service_completed_successfully

  push-relay:
    image: appleboy/gorush:1
    profiles: [push]
    restart: unless-stopped
    command: [-c, /etc/gorush/config.yml]
    volumes:
      - ./deploy/gorush:/etc/gorush:ro

volumes:
  database:
  media:
