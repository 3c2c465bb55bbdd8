import { expect } from '@playwright/test';

/** The names that match in the list's rows, from top to bottom. The cards above it are left out. */
export async function expectRows(page, pattern, names) {
  const rows = page
    .getByRole('button')
    .and(page.locator(':not([role=region] *)', { hasText: pattern }));
  const read = () =>
    rows.evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.innerText),
    );
  await expect.poll(async () => (await read()).map((text) => pattern.exec(text)[0])).toEqual(names);
}
