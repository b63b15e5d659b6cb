import { DAY_MS, HOUR_MS } from '@/rules/days';
import { CODE_LENGTH } from '@/rules/signIn';
import { startServer, type TestServer } from '../harness/server';
import { NOON } from './support';

// The addresses are from the ranges kept for documentation, and only ever appear in a header.
const OWNER = '198.51.100.7';
const STRANGER = '192.0.2.1';
const EMAIL = 'ada@example.com';
let server: TestServer;
let clock: number;

beforeEach(async () => {
  clock = NOON;
  server = await startServer({ env: { TRUST_PROXY: 'loopback' }, now: () => clock });
});
afterEach(() => server.close());

/** Gives the error's code, or "ok". */
async function post(network: string, step: string, code?: string): Promise<string> {
  const response = await fetch(`${server.url}/auth/otp/${step}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': network },
    body: JSON.stringify({ email: EMAIL, code }),
  });
  return (await response.json()).error ?? 'ok';
}

async function codeFrom(network: string): Promise<string> {
  expect(await post(network, 'request')).toBe('ok');
  return server.codeFor(EMAIL);
}

function neverIssued(): string {
  let code = 100_000;
  while (server.logs.join().includes(String(code))) code += 1;
  return String(code);
}

/** Asks and guesses until it is refused. Gives how many guesses were compared with a code. */
async function guessFrom(network: string): Promise<number> {
  for (let compared = 0; ;) {
    const answer = await post(network, 'verify', neverIssued());
    if (answer === 'wrong_code') compared += 1;
    else if (answer !== 'code_expired' || (await post(network, 'request')) !== 'ok')
      return compared;
  }
}

it('lets the owner in with a code asked for before a stranger’s tries, or after', async () => {
  const before = await codeFrom(OWNER);
  expect(await guessFrom(STRANGER)).toBe(15);
  while ((await post(STRANGER, 'request')) === 'ok');
  expect(await post(STRANGER, 'verify', before)).toBe('too_many_tries');
  expect(await post(OWNER, 'verify', before)).toBe('ok');
  expect(await post(OWNER, 'verify', await codeFrom(OWNER))).toBe('ok');
});

it('lets the owner in at every hour of a stranger’s day', async () => {
  let compared = 0;
  for (; clock < NOON + DAY_MS; clock += HOUR_MS) {
    compared += await guessFrom(STRANGER);
    expect(await post(OWNER, 'verify', await codeFrom(OWNER))).toBe('ok');
  }
  expect(compared).toBe(20);
});

it('keeps the guesses of any number of networks under 1 in 2,000 a day', async () => {
  const networks = Array.from({ length: 40 }, (_, index) => `192.0.2.${index + 1}`);
  let compared = 0;
  for (clock of [NOON, NOON + 2 * HOUR_MS, NOON + DAY_MS - 1]) {
    for (const count of await Promise.all(networks.map(guessFrom))) compared += count;
  }
  expect(compared).toBe(480);
  expect(compared / 10 ** CODE_LENGTH).toBeLessThan(1 / 2000);
  clock = NOON + DAY_MS;
  expect(await post(OWNER, 'verify', await codeFrom(OWNER))).toBe('ok');
});

it('takes the IPv6 addresses of one site for one network', async () => {
  const addresses = ['2001:db8:1:1::1', '2001:db8:1:ffff::2', '2001:db8:2::1'];
  const compared: number[] = [];
  for (const address of addresses) compared.push(await guessFrom(address));
  expect(compared).toEqual([15, 0, 15]);
});

it('takes a code, once, from a phone that changed networks in between', async () => {
  const code = await codeFrom(OWNER);
  expect(await post('203.0.113.9', 'verify', code)).toBe('ok');
  expect(await post(OWNER, 'verify', code)).toBe('code_expired');
});

it('ends a code when its network is sent another', async () => {
  const [first, second] = [await codeFrom(OWNER), await codeFrom(OWNER)];
  expect(await post(OWNER, 'verify', second)).toBe('ok');
  expect(await post(OWNER, 'verify', first)).toBe('code_expired');
});
