# Source this to get TEST_DATABASE_URL: a new PostgreSQL cluster on loopback, removed on exit.
pg_bin=$(compgen -G '/usr/lib/postgresql/*/bin' | sort -V | tail -n 1)
pg_dir=$(mktemp -d)
pg_port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
as_database_owner() {
  if ((EUID == 0)); then (cd / && runuser -u postgres -- "$@"); else "$@"; fi
}
if ((EUID == 0)); then chown postgres "$pg_dir"; fi

as_database_owner "$pg_bin/initdb" -D "$pg_dir/data" -A trust -U postgres -E UTF8 --no-sync >/dev/null
as_database_owner "$pg_bin/pg_ctl" -D "$pg_dir/data" -l "$pg_dir/log" -s -w start \
  -o "-p $pg_port -h 127.0.0.1 -k $pg_dir -c max_connections=300"
trap 'as_database_owner "$pg_bin/pg_ctl" -D "$pg_dir/data" -s -m immediate stop; rm -rf "$pg_dir"' EXIT

export TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$pg_port/postgres"
