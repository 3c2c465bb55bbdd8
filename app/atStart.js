// Other modules wait until they are used. These do their work by being loaded.

// Catches links that come before the navigator is ready.
import './navigation/linking';
// Gives `useTranslation` its texts.
import './locales/i18n';
// Defines the task that the system runs without drawing the app.
import './services/notifications/backgroundPoll';

// The page's policy forbids eval, which zod would try. Set this way, zod need not load for it.
(globalThis.__zod_globalConfig ??= {}).jitless = true;
