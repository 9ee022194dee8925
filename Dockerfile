FROM node:22-slim
WORKDIR /app
ENV NODE_ENV=production

# The manifests come first, so that a change to the source reuses the installed packages.
COPY package.json package-lock.json ./
COPY apps/server/package.json apps/server/
COPY packages/api/package.json packages/api/
COPY packages/astro/package.json packages/astro/
COPY packages/core/package.json packages/core/
COPY packages/db/package.json packages/db/
COPY packages/feeds/package.json packages/feeds/
RUN npm ci --omit=dev --ignore-scripts --workspace @skyglint/server --cache /tmp/npm && rm -rf /tmp/npm

COPY apps/server apps/server
COPY packages packages

USER node
ENV PORT=3000
EXPOSE 3000
HEALTHCHECK --start-period=30s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]

# Not `npm start`, so that the server itself gets the signal to stop.
CMD ["node", "--import", "tsx", "apps/server/src/main.ts"]
