FROM node:20-bookworm-slim AS package
WORKDIR /source
COPY package.json package-lock.json ./
RUN npm ci --ignore-scripts
COPY . .
# Packing builds the browser app, and picks the files that a server needs.
RUN npm pack && tar -xzf arena-logbook-*.tgz

FROM node:20-bookworm-slim
WORKDIR /app
COPY package.json package-lock.json ./
RUN npm ci --omit=dev --ignore-scripts && npm cache clean --force
COPY --from=package /source/package ./
RUN ln -s /app/bin/arena-logbook.js /usr/local/bin/arena-logbook \
  && install -d -o node -g node /data

USER node
# local-content, the default target of an import, is kept in the volume too.
WORKDIR /data
VOLUME /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8787 DATA_DIR=/data/store
# Without this, glibc keeps the memory that image threads have freed.
ENV MALLOC_ARENA_MAX=2
EXPOSE 8787
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(reply => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["arena-logbook"]
CMD ["serve"]
