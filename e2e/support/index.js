export { expect } from '@playwright/test';
export { checkScreen } from './checkScreen.js';
export { chooseInterest, newEmail, onboard, signIn } from './entry.js';
export { test } from './fixtures.js';
export { button, field, status, tab } from './locators.js';
