# Sourced by the checks that start the real program.

# Runs the command in the background, and sets `server` to its process and `link` to its set-up link.
serve_until_link() {
  local log=$work/server.log started=$SECONDS
  PORT=0 "$@" >"$log" 2>&1 &
  server=$!
  until link=$(grep -so 'http://[^ ]*/setup?code=[A-Z0-9]*' "$log"); do
    if ! kill -0 "$server" 2>/dev/null || ((SECONDS - started > 900)); then cat "$log"; exit 1; fi
    sleep 1
  done
  echo "The set-up link came after $((SECONDS - started))s."
}

stop_server() {
  kill "$server"
  wait "$server" || true
  server=
  rm "$work/server.log"
  if curl -fsS "$link" >/dev/null 2>&1; then echo 'The server outlived its command.'; exit 1; fi
}

work=$(mktemp -d)
trap '[ -z "${server:-}" ] || kill "$server"; rm -rf "$work"' EXIT
