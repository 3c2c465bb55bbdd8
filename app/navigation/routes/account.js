export const routes = [
  { name: 'SignIn', path: 'sign-in', sheet: true },
  { name: 'Onboarding', path: 'welcome' },
];
