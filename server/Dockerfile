FROM node:22-bookworm-slim AS build
WORKDIR /app
COPY package.json package-lock.json ./
RUN npm ci
COPY tsconfig.json tsconfig.build.json ./
COPY src src
RUN npm run build && npm prune --omit=dev

FROM node:22-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 MEDIA_DIRECTORY=/var/lib/shiftwire/media
RUN install --directory --owner=node --group=node "$MEDIA_DIRECTORY"
WORKDIR /app
COPY package.json ./
COPY migrations migrations
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/dist dist
USER node
VOLUME /var/lib/shiftwire/media
EXPOSE 3000
CMD ["node", "--enable-source-maps", "dist/main.js"]
