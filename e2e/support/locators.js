// A name given as text must match whole.

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export const status = (page, hasText) => page.getByRole('status').filter({ hasText });
