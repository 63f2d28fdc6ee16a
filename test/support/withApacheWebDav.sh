#!/usr/bin/env bash
# Runs the WebDAV tests against Apache with mod_dav (Debian's apache2-bin), on loopback in a temporary directory.
set -euo pipefail
cd "$(dirname "$0")/../.."

apache_binary=${APACHE_BINARY:-/usr/sbin/apache2}
module_directory=${APACHE_MODULE_DIRECTORY:-/usr/lib/apache2/modules}
server_directory=$(mktemp -d)
server_pid=

stop_server() {
  if [ -n "$server_pid" ]; then kill "$server_pid" && wait "$server_pid" || true; fi
  rm -rf "$server_directory"
}
trap stop_server EXIT

port=$(node -e "
  const server = net.createServer().listen(0, '127.0.0.1', () => {
    process.stdout.write(String(server.address().port));
    server.close();
  })")
# The credentials match test/security/webDav.test.ts.
password_hash=$(node -p "crypto.createHash('sha1').update('test-password').digest('base64')")
echo "tester:{SHA}$password_hash" >"$server_directory/passwords"
mkdir "$server_directory/files" "$server_directory/locks"

for module in mpm_event auth_basic authn_core authn_file authz_core authz_user dav dav_fs; do
  echo "LoadModule ${module}_module $module_directory/mod_$module.so"
done >"$server_directory/httpd.conf"

cat >>"$server_directory/httpd.conf" <<EOF
ServerName 127.0.0.1
Listen 127.0.0.1:$port
PidFile httpd.pid
ErrorLog error.log
DavLockDB locks/database
DocumentRoot "$server_directory/files"
<Directory "$server_directory/files">
  Dav On
  AuthType Basic
  AuthName test
  AuthUserFile "$server_directory/passwords"
  Require valid-user
</Directory>
EOF

# Started by root, Apache serves as an unprivileged user, who must own the files.
if [ "$(id -u)" = 0 ]; then
  printf 'User nobody\nGroup nogroup\n' >>"$server_directory/httpd.conf"
  chown -R nobody:nogroup "$server_directory"
fi

# On exit, Apache signals its whole process group, so it gets one of its own.
setsid "$apache_binary" -d "$server_directory" -f httpd.conf -D FOREGROUND &
server_pid=$!

wait_until_listening() {
  for _ in $(seq 100); do
    (exec 3<>"/dev/tcp/127.0.0.1/$port") 2>/dev/null && return
    sleep 0.1
  done
  echo "Apache does not listen on port=$port" >&2
  cat "$server_directory/error.log" >&2
  return 1
}
wait_until_listening

WEBDAV_TEST_URL="http://127.0.0.1:$port/" npx jest --selectProjects node --runTestsByPath test/security/webDav.test.ts
