// These run in the browser, so each stands alone.

/** Notes in `window.faults` what the content policy blocks, and uncaught errors. */
export function watchForFaults() {
  window.faults = [];
  addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
    window.faults.push(`${effectiveDirective}: ${blockedURI}`),
  );
  addEventListener('error', ({ message }) => window.faults.push(message));
}

/**
 * The centre and height of the last match that a finger could reach, or null. `name` is whole text,
 * or `{pattern}`. The card frame is read from outside, since switching to it crashes WebKit's driver.
 */
export function locate({ role, name, inFrame }) {
  const frame = inFrame && document.querySelector('iframe');
  const root = inFrame ? frame?.contentDocument : document;
  if (!root?.body) return null;
  const { queryAllByRole, queryAllByText } = window.TestingLibraryDom;
  const wanted = name.pattern ? new RegExp(name.pattern) : name;
  const matches = role
    ? queryAllByRole(root.body, role, { name: wanted })
    : queryAllByText(root.body, wanted);

  for (const element of matches.reverse()) {
    element.scrollIntoView({ block: 'nearest' });
    const { left, top, width, height } = element.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    if (!element.contains(root.elementFromPoint(x, y))) continue;
    if (element.disabled || element.ariaDisabled === 'true') continue;
    const origin = frame ? frame.getBoundingClientRect() : { x: 0, y: 0 };
    return { x: Math.round(origin.x + x), y: Math.round(origin.y + y), height };
  }
  return null;
}
