export { expect } from '@playwright/test';
export { checkScreen } from './checkScreen.js';
export { button, newEmail, onboard, signIn } from './entry.js';
export { test } from './fixtures.js';
