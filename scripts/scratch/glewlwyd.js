import { execFileSync, spawn } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { reservePort } from './ports.js';
import { endProcess, findProgram, LOOPBACK, waitFor } from './programs.js';

/** Debian's. It also makes the account "admin", with this password. */
const SCHEMA = '/usr/share/dbconfig-common/data/glewlwyd/install/sqlite3';
const PASSWORD = 'password';
const MODULES = '/usr/lib/glewlwyd';
const CLIENT = { id: 'portal', secret: 'scratch secret/+é' };

export const findGlewlwyd = () => findProgram('glewlwyd');

/** @type {(port: number, database: string) => string} */
const configurationOf = (port, database) => `
  port=${port}
  bind_address="${LOOPBACK}"
  external_url="http://${LOOPBACK}:${port}"
  login_url="login.html"
  api_prefix="api"
  log_mode="console"
  cookie_secure=0
  user_module_path="${MODULES}/user"
  client_module_path="${MODULES}/client"
  user_auth_scheme_module_path="${MODULES}/scheme"
  plugin_module_path="${MODULES}/plugin"
  database = { type="sqlite3"; path="${database}"; }`;

/** @param {string} issuer */
function openIdPlugin(issuer) {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const parameters = {
    iss: issuer,
    'jwt-type': 'rsa',
    'jwt-key-size': '256',
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    cert: publicKey.export({ type: 'spki', format: 'pem' }),
    'jwks-show': true,
    'auth-type-code-enabled': true,
    'auth-type-refresh-enabled': true,
    'pkce-allowed': true,
    'pkce-required': true,
    'name-claim': 'mandatory',
    'email-claim': 'mandatory',
    'allowed-scope': ['openid'],
    // It has no notion of a verified address, so a property of the user says it.
    claims: [
      {
        name: 'email_verified',
        'user-property': 'user-code',
        type: 'boolean',
        'boolean-value-true': 'yes',
        'boolean-value-false': 'no',
        mandatory: true,
      },
    ],
  };
  return { module: 'oidc', name: 'oidc', parameters };
}

/** Glewlwyd, an OpenID provider, in a temporary folder and on a free loopback port. */
export async function startScratchGlewlwyd() {
  const folder = await mkdtemp(join(tmpdir(), 'copro-glewlwyd-'));
  const [port, database, configuration] = [await reservePort(), join(folder, 'db'), join(folder, 'conf')];
  execFileSync('sqlite3', [database], { input: `pragma synchronous = off; ${await readFile(SCHEMA, 'utf8')}` });
  await writeFile(configuration, configurationOf(port, database));
  const server = spawn('glewlwyd', ['--config-file', configuration], { stdio: 'ignore' });
  process.once('exit', () => server.kill('SIGKILL'));
  const api = `http://${LOOPBACK}:${port}/api`;

  /** @type {(cookie: string, method: string, path: string, body: object) => Promise<Response>} */
  async function send(cookie, method, path, body) {
    const headers = { cookie, 'content-type': 'application/json' };
    const response = await fetch(api + path, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`Glewlwyd answered ${response.status} to ${path}: ${await response.text()}`);
    return response;
  }
  const logIn = async (/** @type {string} */ username) =>
    (await send('', 'POST', '/auth/', { username, password: PASSWORD })).headers.getSetCookie()[0].split(';')[0];

  const admin = await waitFor('Glewlwyd', () => logIn('admin'));
  await send(admin, 'POST', '/mod/plugin/', openIdPlugin(`${api}/oidc`));

  return {
    issuer: `${api}/oidc`,
    client: CLIENT,
    /** @param {string} redirect */
    registerClient: (redirect) =>
      send(admin, 'POST', '/client/', {
        client_id: CLIENT.id,
        confidential: true,
        password: CLIENT.secret,
        redirect_uri: [redirect],
        authorization_type: ['code'],
        token_endpoint_auth_method: ['client_secret_basic', 'client_secret_post'],
      }),
    /** @param {{ email: string, name: string, isVerified: boolean }} person */
    addUser: ({ email, name, isVerified }) =>
      send(admin, 'POST', '/user/', {
        username: email,
        email,
        name,
        password: PASSWORD,
        scope: ['openid'],
        'user-code': isVerified ? 'yes' : 'no',
      }),
    /**
     * Makes the calls of Glewlwyd's log-in page.
     * @param {string} authorizationUrl
     * @param {string} email
     * @returns {Promise<string | null>} Where it then sends the browser.
     */
    async authorize(authorizationUrl, email) {
      const cookie = await logIn(email);
      await send(cookie, 'PUT', `/auth/grant/${CLIENT.id}`, { scope: 'openid' });
      const response = await fetch(`${authorizationUrl}&g_continue`, { headers: { cookie }, redirect: 'manual' });
      return response.headers.get('location');
    },
    async stop() {
      await endProcess(server, 'SIGKILL');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
