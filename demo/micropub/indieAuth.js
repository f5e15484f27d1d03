import { createHash, randomUUID } from 'node:crypto';
import { escapeHtml } from '../../src/formats/html/escapeHtml.js';
import { page } from './pages.js';

const INVALID_GRANT = { status: 400, json: { error: 'invalid_grant' } };

/** An IndieAuth server for one sample person, who needs no password: PKCE, `iss` and rotating refresh tokens. */
export function createIndieAuth(site) {
  const codes = new Map();
  const accessTokens = new Map();
  const refreshTokens = new Map();
  const issuer = site.address('/auth/');

  function issueToken(scope = site.grants, token = randomUUID()) {
    accessTokens.set(token, scope.split(' '));
    return token;
  }

  function authorize(request, asked) {
    const fault = faultIn(asked);
    if (fault) return { status: 400, body: page(site, 'Sign-in refused', `<p>${fault}</p>`) };
    if (request.method === 'GET') {
      const question = `<p>Let ${escapeHtml(asked.client_id)} post to this sample blog?</p>`;
      return page(site, 'Sign in', `${question}<form method="post"><button>Allow</button></form>`);
    }
    const code = randomUUID();
    codes.set(code, asked);
    const back = new URL(asked.redirect_uri);
    for (const entry of Object.entries({ code, state: asked.state })) back.searchParams.set(...entry);
    if (site.signIn === 'metadata') back.searchParams.set('iss', issuer);
    return { status: 302, headers: { location: back.href } };
  }

  function redeem(form) {
    const refreshing = form.grant_type === 'refresh_token';
    const [store, key] = refreshing ? [refreshTokens, form.refresh_token] : [codes, form.code];
    const asked = store.get(key);
    store.delete(key);
    if (!asked || asked.client_id !== form.client_id) return INVALID_GRANT;
    const challenge = createHash('sha256')
      .update(form.code_verifier ?? '')
      .digest('base64url');
    if (!refreshing && (challenge !== asked.code_challenge || form.redirect_uri !== asked.redirect_uri)) {
      return INVALID_GRANT;
    }
    const refreshToken = randomUUID();
    refreshTokens.set(refreshToken, asked);
    return {
      json: {
        access_token: issueToken(),
        token_type: 'Bearer',
        scope: site.grants,
        me: site.me ?? site.url,
        expires_in: site.tokenSeconds,
        refresh_token: refreshToken,
      },
    };
  }

  return {
    issueToken,
    scopesOf: (token) => accessTokens.get(token),
    expireAccessTokens: () => accessTokens.clear(),
    revokeRefreshTokens: () => refreshTokens.clear(),

    async answer(request) {
      const { pathname, searchParams } = new URL(request.url);
      if (pathname === '/auth/authorize') return authorize(request, Object.fromEntries(searchParams));
      if (pathname === '/auth/token') return redeem(Object.fromEntries(await request.formData()));
      return {
        json: {
          issuer,
          authorization_endpoint: `${issuer}authorize`,
          token_endpoint: `${issuer}token`,
          code_challenge_methods_supported: ['S256'],
        },
      };
    },
  };
}

function faultIn(asked) {
  if (asked.response_type !== 'code' || !asked.state) return 'The request lacks a response type or state.';
  if (asked.code_challenge_method !== 'S256' || !asked.code_challenge) return 'PKCE is required.';
  if (!/^https?:\/\/[^/]+\//.test(asked.client_id)) return 'The client id must be a web address.';
  if (new URL(asked.redirect_uri).origin !== new URL(asked.client_id).origin) {
    return 'The client has not published this redirect address.';
  }
  return null;
}
