/** The person's mail whose subject matches, newest first. */
export const mailsOf = async (server, person, subject = /./) =>
  (await server.mail(person.email)).filter((mail) => subject.test(mail.subject));

/** A mail's links, by their labels. */
export const linksOf = ({ text }) =>
  Object.fromEntries(
    [...text.matchAll(/^(.+): (http\S+)$/gm)].map(([, label, url]) => [label, url]),
  );

/** Opens a link as a browser with no sign-in would or, with an `answer`, presses that button. */
export async function openLink(url, answer) {
  const response = await fetch(url, {
    headers: { accept: 'text/html' },
    ...(answer && { method: 'POST', body: new URLSearchParams({ answer }) }),
  });
  const html = await response.text();
  const buttons = [...html.matchAll(/<button[^>]*>(.+?)</g)].map(([, label]) => label);
  return { status: response.status, headers: response.headers, html, buttons };
}
