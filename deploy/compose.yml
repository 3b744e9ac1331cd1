# This file has never been run. See docs/operating.md.
#
# It is for one Linux machine with a TLS proxy in front. Put the server's settings, POSTGRES_PASSWORD (letters and
# digits) and VIDEO_HOST in deploy/.env. Put the adapters module in deploy/adapters/index.ts, beside its own
# package.json ("type": "module") and node_modules.
name: live-card-auction

services:
  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_DB: live_card_auction
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    ports: ['127.0.0.1:5432:5432']
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username postgres
      interval: 5s

  server:
    build: { context: .., dockerfile: deploy/Dockerfile }
    restart: unless-stopped
    init: true
    network_mode: host
    stop_grace_period: 30s
    env_file: .env
    environment:
      HOST: 127.0.0.1
      TRUSTED_PROXIES: 127.0.0.1
      DATABASE_URL: postgres://postgres:${POSTGRES_PASSWORD}@127.0.0.1:5432/live_card_auction
      ADAPTERS_MODULE: /srv/adapters/index.ts
      PHOTO_DIR: /var/lib/photos
    volumes: ['photos:/var/lib/photos', './adapters:/srv/adapters:ro']
    depends_on:
      postgres: { condition: service_healthy }

  # On the host's network, WebRTC needs no port mapping, and the API stays on loopback.
  mediamtx:
    image: bluenviron/mediamtx:1.17.1-ffmpeg
    restart: unless-stopped
    network_mode: host
    environment:
      MTX_WEBRTCADDITIONALHOSTS: ${VIDEO_HOST:?}
    volumes: ['./mediamtx.yml:/mediamtx.yml:ro']

volumes:
  database:
  photos:
