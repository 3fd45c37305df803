FROM golang:1.26-bookworm AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /output/server ./cmd/server \
    && mkdir -m 700 /output/photos

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /output/server /server
COPY --from=build --chown=nonroot:nonroot /output/photos /var/lib/yubisaki/photos
ENV LISTEN_ADDRESS=:8080 PHOTO_DIRECTORY=/var/lib/yubisaki/photos
VOLUME /var/lib/yubisaki/photos
EXPOSE 8080
ENTRYPOINT ["/server"]
