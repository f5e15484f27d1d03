import { execFileSync } from 'node:child_process';
import os from 'node:os';

/** Dovecot refuses to keep mail as root, so root lends it the accounts that Debian made for it. */
function accounts() {
  if (process.getuid() === 0) return { user: 'dovecot', group: 'dovecot', login: 'dovenull' };
  const { username } = os.userInfo();
  return { user: username, group: execFileSync('id', ['-gn']).toString().trim(), login: username };
}

const listener = (name, port, ssl) => `inet_listener ${name} {
    port = ${port}
    ssl = ${ssl}
  }`;

export function dovecotConfig(root, ports) {
  const { user, group, login } = accounts();
  return `
base_dir = ${root}/run
state_dir = ${root}/state
log_path = ${root}/log
listen = 127.0.0.1
hostname = mail.test
protocols = imap submission lmtp
default_internal_user = ${user}
default_internal_group = ${group}
default_login_user = ${login}
first_valid_uid = 1
ssl = required
ssl_cert = <${root}/cert.pem
ssl_key = <${root}/key.pem
auth_mechanisms = plain login
auth_failure_delay = 0
mail_location = maildir:~/Maildir
mail_fsync = never
submission_relay_host = 127.0.0.1
submission_relay_port = ${ports.relay}
passdb {
  driver = passwd-file
  args = ${root}/users
}
userdb {
  driver = passwd-file
  args = ${root}/users
  default_fields = uid=${user} gid=${group} home=${root}/home/%n
}
service anvil {
  chroot =
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
service imap-login {
  chroot =
  ${listener('imap', ports.imap, 'no')}
  ${listener('imaps', ports.imaps, 'yes')}
}
service submission-login {
  chroot =
  ${listener('submission', ports.submission, 'no')}
  ${listener('submissions', ports.submissions, 'yes')}
}
service lmtp {
  ${listener('lmtp', ports.lmtp, 'no')}
}
`;
}
