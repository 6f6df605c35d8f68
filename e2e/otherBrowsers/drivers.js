// Firefox through WebDriver BiDi, and WebKitGTK through classic WebDriver: Playwright drives only its
// own builds of them. Each gives `{ goto(url), run(source), perform(actions), picture(), stop() }`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { eventually } from '../../Backend/tests/support/clients.js';
import { findFreePort } from '../../Backend/utils/startup/ports.js';
import { findOnPath } from '../../Backend/utils/startup/programs.js';

const SIZE = { width: 450, height: 844 };

/** Runs a program with a home of its own, in a process group that `stop` ends as a whole. */
async function start(needed, commandFor) {
  if (!needed.every((program) => findOnPath(program))) {
    throw new Error('Run: apt-get install firefox-esr webkit2gtk-driver xvfb xauth');
  }
  const home = await mkdtemp(path.join(os.tmpdir(), 'advice-browser-'));
  const port = await findFreePort();
  const [program, ...args] = await commandFor(port, home);
  const env = {
    PATH: process.env.PATH,
    HOME: home,
    TMPDIR: home,
    TZ: 'Asia/Tokyo',
    LANGUAGE: 'en_US',
  };
  const child = spawn(program, args, { env, detached: true, stdio: 'ignore' });
  const ended = once(child, 'exit');
  const kill = () => child.exitCode ?? process.kill(-child.pid, 'SIGTERM');
  process.once('exit', kill);
  async function stop() {
    process.off('exit', kill);
    kill();
    await ended;
    await rm(home, { recursive: true, force: true, maxRetries: 10 });
  }
  await eventually(() => fetch(`http://127.0.0.1:${port}/status`).catch(() => null), 60_000);
  return { address: `127.0.0.1:${port}`, stop };
}

async function firefox() {
  const { address, stop } = await start(['firefox-esr'], async (port, home) => {
    // With no name to look up, it cannot call its maker.
    await writeFile(path.join(home, 'user.js'), 'user_pref("network.dns.disabled", true);\n');
    return ['firefox-esr', '--headless', '--profile', home, `--remote-debugging-port=${port}`];
  });
  const socket = await eventually(async () => {
    const trying = new WebSocket(`ws://${address}/session`);
    const { type } = await new Promise((settle) => (trying.onopen = trying.onerror = settle));
    return type === 'open' && trying;
  });
  const waiting = [];
  socket.onmessage = ({ data }) => {
    const reply = JSON.parse(data);
    waiting[reply.id]?.(reply);
  };
  async function send(method, params) {
    socket.send(JSON.stringify({ id: waiting.length, method, params }));
    const { error, message, result } = await new Promise((resolve) => waiting.push(resolve));
    if (error) throw new Error(`${method}: ${message}`);
    return result;
  }

  await send('session.new', { capabilities: {} });
  const { context } = await send('browsingContext.create', { type: 'tab' });
  await send('browsingContext.setViewport', { context, viewport: SIZE });
  return {
    goto: (url) => send('browsingContext.navigate', { context, url, wait: 'complete' }),
    async run(expression) {
      const { result, exceptionDetails } = await send('script.evaluate', {
        expression,
        target: { context },
        awaitPromise: true,
      });
      if (exceptionDetails) throw new Error(exceptionDetails.text);
      return result.value;
    },
    perform: (actions) => send('input.performActions', { context, actions }),
    picture: async () => (await send('browsingContext.captureScreenshot', { context })).data,
    stop,
  };
}

async function webKit() {
  const { address, stop } = await start(['xvfb-run', 'WebKitWebDriver'], (port) => [
    'xvfb-run',
    '--auto-servernum',
    'WebKitWebDriver',
    `--port=${port}`,
  ]);
  let base = `http://${address}/session`;
  async function send(route, body) {
    const request = body && { method: 'POST', body: JSON.stringify(body) };
    const { value } = await (await fetch(base + route, request)).json();
    if (value?.error) throw new Error(`${route}: ${value.error} ${value.message}`);
    return value;
  }

  base += `/${(await send('', { capabilities: {} })).sessionId}`;
  await send('/window/rect', SIZE);
  return {
    goto: (url) => send('/url', { url }),
    run: (source) => send('/execute/sync', { script: `return ${source}`, args: [] }),
    perform: (actions) => send('/actions', { actions }),
    picture: () => send('/screenshot'),
    stop,
  };
}

export const DRIVERS = { Firefox: firefox, WebKitGTK: webKit };
