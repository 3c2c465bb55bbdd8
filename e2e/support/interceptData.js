const NEEDED_BY_ALL = ['/ping', '/config', '/me'];
// A refusal, since the app would first wait a second and try a failure again by itself.
export const BUSY = { status: 429, json: { code: 'busy', message: 'The server is busy.' } };

/** Holds a screen's own requests after `hold()`, until they are told to `fail()` or `pass()`. */
export async function interceptData(page) {
  let answer;
  const held = [];
  const answerWith = (how) => () => {
    answer = how;
    held.splice(0).forEach(how);
  };
  await page.route('**/*', (route) => {
    const request = route.request();
    const { pathname } = new URL(request.url());
    const isData = ['xhr', 'fetch'].includes(request.resourceType());
    if (!isData || NEEDED_BY_ALL.includes(pathname)) route.continue();
    else answer(route);
  });
  // A saved copy would be shown, and a socket's frames would make a screen load again by itself.
  await page.addInitScript(() => localStorage.removeItem('server-data'));
  await page.routeWebSocket(/./, () => {});
  return {
    hold: answerWith((route) => held.push(route)),
    fail: answerWith((route) => route.fulfill(BUSY)),
    pass: answerWith((route) => route.continue()),
  };
}
