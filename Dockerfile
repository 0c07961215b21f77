FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /

FROM node:24-bookworm-slim
RUN --mount=from=build,source=/,target=/build \
  npm install --global /build/new-home-sales-crm-*.tgz && npm cache clean --force && install -d -o node -m 700 /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 4000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:4000/api/health').then((answer) => process.exit(answer.ok ? 0 : 1))"
ENTRYPOINT ["new-home-sales-crm"]
CMD ["serve"]
