import { eventually } from '../../Backend/tests/support/clients.js';

const PATIENCE = 30_000;
const ENTER = '\uE007';

/** In the page: the box of the last control whose name matches, if nothing lies over its middle. */
function findControl(name) {
  // An icon is a character of its font.
  const nameOf = (one) =>
    one.getAttribute('aria-label') ?? one.innerText.replace(/\p{Co}/gu, '').trim();
  const controls = document.querySelectorAll(
    'input, textarea, button, [role=button], [role=radio], [role=checkbox], [role=tab]',
  );
  const control = [...controls].findLast(
    (one) =>
      one.offsetWidth > 0 &&
      !one.closest('[aria-hidden=true], [aria-disabled=true]') &&
      new RegExp(name).test(nameOf(one)),
  );
  if (!control) return null;
  control.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  const { left, top, width, height } = control.getBoundingClientRect();
  const [x, y] = [left + width / 2, top + height / 2].map(Math.round);
  return control.contains(document.elementFromPoint(x, y)) ? { x, y, height } : null;
}

function watchForFaults() {
  window.faults = [];
  addEventListener('error', ({ message }) => window.faults.push(message));
  addEventListener('unhandledrejection', ({ reason }) => window.faults.push(String(reason)));
  addEventListener('securitypolicyviolation', ({ blockedURI }) => window.faults.push(blockedURI));
}

/** What a person does, as real pointer and key events, over one of the `DRIVERS`. */
export function pageOf(driver) {
  async function evaluate(work, argument) {
    const call = `(${work})(${JSON.stringify(argument)})`;
    return JSON.parse(
      await driver.run(`Promise.resolve(${call}).then((v) => JSON.stringify(v ?? null))`),
    );
  }
  const waitFor = (work, argument) =>
    eventually(() => evaluate(work, argument), PATIENCE).catch((cause) => {
      throw new Error(`Never found: ${argument ?? work}`, { cause });
    });

  /** Found twice in one place, so that it is not still sliding in. */
  async function find(name) {
    let last;
    return eventually(async () => {
      const [before, now] = [last, await waitFor(findControl, name.source)];
      last = now;
      return now.x === before?.x && now.y === before.y && now;
    });
  }

  async function press(name) {
    const { x, y } = await find(name);
    const actions = [
      { type: 'pointerMove', x, y },
      { type: 'pointerDown', button: 0 },
      { type: 'pointerUp', button: 0 },
    ];
    await driver.perform([{ type: 'pointer', id: 'mouse', actions }]);
  }

  return {
    evaluate,
    waitFor,
    find,
    press,
    async goto(url) {
      await driver.goto(url);
      await evaluate(watchForFaults);
    },
    faults: () => evaluate(() => window.faults),
    async type(name, text) {
      await press(name);
      const actions = [...text.replaceAll('\n', ENTER)].flatMap((value) => [
        { type: 'keyDown', value },
        { type: 'keyUp', value },
      ]);
      await driver.perform([{ type: 'key', id: 'keys', actions }]);
    },
    shows: (text) => waitFor((wanted) => document.body.innerText.includes(wanted), text),
  };
}
