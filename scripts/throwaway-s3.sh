# Source this to get TEST_S3_BUCKET_URL and its keys: a new SeaweedFS server on loopback, with one
# empty bucket. Call stop_throwaway_s3 when done. It needs `weed` on PATH (conda-forge's seaweedfs).
s3_dir=$(mktemp -d)
read -r -a s3_ports < <(node -e "
  const servers = Array.from({ length: 8 }, () => net.createServer().listen(0, '127.0.0.1'));
  Promise.all(servers.map((server) => events.once(server, 'listening'))).then(() => {
    console.log(servers.map((server) => server.address().port).join(' '));
    servers.forEach((server) => server.close());
  });")

export TEST_S3_ACCESS_KEY_ID=throwaway TEST_S3_SECRET_ACCESS_KEY=throwaway-secret
export TEST_S3_BUCKET_URL="http://127.0.0.1:${s3_ports[6]}/photos"

cat >"$s3_dir/keys.json" <<JSON
{ "identities": [{ "name": "test", "actions": ["Admin", "Read", "Write", "List"], "credentials": [
  { "accessKey": "$TEST_S3_ACCESS_KEY_ID", "secretKey": "$TEST_S3_SECRET_ACCESS_KEY" }] }] }
JSON

weed server -dir="$s3_dir" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
  -master.port="${s3_ports[0]}" -master.port.grpc="${s3_ports[1]}" -master.volumeSizeLimitMB=16 \
  -volume.port="${s3_ports[2]}" -volume.port.grpc="${s3_ports[3]}" -volume.max=32 \
  -filer.port="${s3_ports[4]}" -filer.port.grpc="${s3_ports[5]}" -filer.localSocket="$s3_dir/filer.sock" \
  -s3 -s3.ip.bind=127.0.0.1 -s3.port="${s3_ports[6]}" -s3.port.grpc="${s3_ports[7]}" -s3.port.iceberg=0 \
  -s3.localSocket="$s3_dir/s3.sock" -s3.config="$s3_dir/keys.json" >"$s3_dir/log" 2>&1 &
s3_pid=$!

stop_throwaway_s3() {
  kill -KILL "$s3_pid"
  wait "$s3_pid" 2>/dev/null || true
  rm -rf "$s3_dir"
  for port in "${s3_ports[@]}"; do rm -f /tmp/seaweedfs-*-grpc-"$port".sock; done
}

ask_throwaway_s3() {
  curl --silent --show-error --fail --noproxy '*' --max-time 60 \
    --retry 60 --retry-delay 1 --retry-max-time 120 --retry-all-errors \
    --aws-sigv4 aws:amz:us-east-1:s3 --user "$TEST_S3_ACCESS_KEY_ID:$TEST_S3_SECRET_ACCESS_KEY" \
    --header 'x-amz-content-sha256: UNSIGNED-PAYLOAD' "$@" >>"$s3_dir/log" 2>&1
}

# SeaweedFS makes its volumes for the first file, and then holds back every other write until it
# has warmed up, 15 seconds after its start. So it is ready only once it has taken a second file.
ask_throwaway_s3 --request PUT "$TEST_S3_BUCKET_URL" &&
  ask_throwaway_s3 --request PUT --data first "$TEST_S3_BUCKET_URL/ready" &&
  ask_throwaway_s3 --request PUT --data second "$TEST_S3_BUCKET_URL/ready" &&
  ask_throwaway_s3 --request DELETE "$TEST_S3_BUCKET_URL/ready" || {
  tail "$s3_dir/log" >&2
  stop_throwaway_s3
  false
}
