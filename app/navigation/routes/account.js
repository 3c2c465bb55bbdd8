export const routes = [
  { name: 'SignIn', path: 'sign-in', sheet: true },
  { name: 'SignInLink', path: 'sign-in/link', sheet: true },
  { name: 'Onboarding', path: 'welcome' },
  { name: 'Interests', path: 'welcome/interests', signedIn: true, sheet: true },
];
