# Put POSTGRES_PASSWORD (letters and digits) and PUBLIC_URL in a file named .env, then: docker compose up
# Behind a proxy, add TRUST_PROXY there too: see docs/operations.md.
services:
  crm:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://crm:${POSTGRES_PASSWORD:?set it in .env}@database/crm
      PUBLIC_URL: ${PUBLIC_URL:?set it in .env}
    ports:
      # On loopback, for a TLS proxy on this machine.
      - 127.0.0.1:4000:4000
    volumes:
      - files:/data
    stop_grace_period: 1m
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: crm
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U crm
      interval: 5s

volumes:
  files:
  database:
