# The server on PostgreSQL and S3. Settings go in .env; see docs/operations.md.
services:
  server:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    # Only for the TLS proxy on this machine, which Docker shows as coming from a private address.
    ports: ["127.0.0.1:3000:3000"]
    environment:
      TRUST_PROXY: uniquelocal
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
      DATABASE_URL: postgres://childminder:${POSTGRES_PASSWORD:?set it in .env}@postgres/childminder
      S3_ENDPOINT: http://s3:8333
      S3_BUCKET: childminder
      S3_ACCESS_KEY_ID: childminder
      S3_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:?set it in .env}
    volumes: ["server:/data"]
    depends_on:
      postgres: { condition: service_healthy }
      s3: { condition: service_healthy }

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: childminder
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes: ["postgres:/var/lib/postgresql/data"]
    healthcheck:
      test: ["CMD", "pg_isready", "--host=127.0.0.1", "--username=childminder"]
      interval: 5s
      retries: 12

  s3:
    image: chrislusf/seaweedfs:4.18
    restart: unless-stopped
    # The image would reserve a gigabyte for each volume, also for an empty one.
    command: server -dir=/data -s3 -master.telemetry=false -master.volumePreallocate=false -volume.max=0
    environment:
      AWS_ACCESS_KEY_ID: childminder
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:?set it in .env}
    volumes: ["s3:/data"]
    healthcheck:
      test: ["CMD", "wget", "-q", "-O", "/dev/null", "http://s3:8333/healthz"]
      interval: 5s
      retries: 12

volumes:
  server:
  postgres:
  s3:
