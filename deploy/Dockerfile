# This file has never been built or run, and the project has run only on Node 20. See docs/operating.md.
# From the repository's root: docker build --file deploy/Dockerfile .

FROM node:24-bookworm-slim AS build
WORKDIR /srv/live-card-auction
COPY . .
RUN npm ci && EXPO_NO_TELEMETRY=1 npm run build
RUN npm ci --omit=dev --workspace server --include-workspace-root \
  && mv app/dist web \
  && rm -r app bench dev e2e

FROM node:24-bookworm-slim
WORKDIR /srv/live-card-auction
COPY --from=build /srv/live-card-auction .
RUN install --directory --owner node /var/lib/photos
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 WEB_DIR=web PHOTO_DIR=/var/lib/photos
USER node
VOLUME /var/lib/photos
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/api/ready`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--import", "tsx", "server/src/main.ts"]
