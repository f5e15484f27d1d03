import { createHash, randomUUID } from 'node:crypto';
import { escape } from '../web/markup.js';
import { page } from './community.js';

const refusal = (error) => ({ status: 400, json: { error } });

/** App registration and OAuth with PKCE. `tokens` maps each live token to its scopes. */
export function createMastodonAuth() {
  const apps = new Map();
  const codes = new Map();
  const tokens = new Map();

  function issueToken(scopes = 'read write', token = randomUUID()) {
    tokens.set(token, scopes.split(' '));
    return token;
  }

  function register({ client_name: name, redirect_uris: redirectUri, scopes = 'read' }) {
    if (!name || !URL.canParse(redirectUri)) return { status: 422, json: { error: 'Validation failed' } };
    const app = { name, redirectUri, scopes, client_id: randomUUID(), client_secret: randomUUID() };
    apps.set(app.client_id, app);
    return { json: app };
  }

  function authorize(method, asked) {
    const app = apps.get(asked.client_id);
    const { scope = 'read' } = asked;
    if (!app || app.redirectUri !== asked.redirect_uri || asked.response_type !== 'code')
      return refusal('invalid_request');
    if (!scope.split(' ').every((one) => app.scopes.split(' ').includes(one)))
      return refusal('invalid_scope');
    if (asked.code_challenge && asked.code_challenge_method !== 'S256') return refusal('invalid_request');
    if (method === 'GET')
      return page(
        `<p>${escape(app.name)} asks for: ${escape(scope)}</p><form method="post"><button>Authorize</button></form>`,
      );
    const code = randomUUID();
    codes.set(code, { ...asked, scope });
    const location = `${app.redirectUri}?${new URLSearchParams({ code, state: asked.state })}`;
    return { status: 302, headers: { location } };
  }

  const isClient = (fields) =>
    apps.has(fields.client_id) && apps.get(fields.client_id).client_secret === fields.client_secret;

  function exchange(fields) {
    if (!isClient(fields)) return { status: 401, json: { error: 'invalid_client' } };
    const asked = codes.get(fields.code);
    codes.delete(fields.code);
    const challenge = createHash('sha256')
      .update(fields.code_verifier ?? '')
      .digest('base64url');
    const isSame = ['client_id', 'redirect_uri'].every((name) => asked?.[name] === fields[name]);
    if (
      fields.grant_type !== 'authorization_code' ||
      !isSame ||
      (asked.code_challenge ?? challenge) !== challenge
    )
      return refusal('invalid_grant');
    return { json: { access_token: issueToken(asked.scope), token_type: 'Bearer', scope: asked.scope } };
  }

  function revoke(fields) {
    if (!isClient(fields)) return { status: 403, json: { error: 'unauthorized_client' } };
    tokens.delete(fields.token);
    return { json: {} };
  }

  /** The refusal that this token earns where `scope` is needed, if any. */
  function check(token, scope) {
    if (!tokens.has(token)) return { status: 401, json: { error: 'The access token is invalid' } };
    if (tokens.get(token).some((held) => held === scope || scope.startsWith(`${held}:`))) return null;
    return { status: 403, json: { error: 'This action is outside the authorized scopes' } };
  }

  return { tokens, issueToken, register, authorize, exchange, revoke, check };
}
