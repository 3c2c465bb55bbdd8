import { expect } from '@playwright/test';

/** A group far from every test's own spot, with these members. */
export async function startClub(server, owner, ...members) {
  const group = await server.group(owner.api, { name: 'Sample Sunday Five', lat: 70, lng: 0 });
  for (const { api } of members) await api.put(`/groups/${group.id}/membership`);
  return group;
}

export async function openChat(page, group) {
  await page.goto(`/group/${group.id}/chat`);
  await expect(page.getByText(group.name).first()).toBeVisible();
}

export async function sendMessage(page, words) {
  await page.getByRole('textbox', { name: 'Message' }).fill(words);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** A sent message. Its time tells it from a notification that quotes it. */
export const bubble = (page, words) =>
  page.getByRole('button', { name: words }).filter({ hasText: /\d:\d\d$/ });
