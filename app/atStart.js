// Other modules wait until they are used. These do their work by being loaded.

// Catches links that come before the navigator is ready.
import './navigation/linking';
// Gives `useTranslation` its texts.
import './locales/i18n';
// Defines the task that the system runs without drawing the app.
import './services/notifications/backgroundPoll';
