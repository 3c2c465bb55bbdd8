import { readableEmail } from '@activity-group-events/core/schemas/accounts.js';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { CodeStep } from '../../components/account/CodeStep';
import { EmailStep } from '../../components/account/EmailStep';
import { Landing } from '../../components/account/Landing';
import { useBackStep } from '../../hooks/useBackStep';
import { keepAwaitedAddress, readAwaitedAddress } from '../../services/destination';
import { continueEntry, forgetDestination } from '../../services/links';
import { adoptStoredSession } from '../../services/session';
import { useSessionStore } from '../../stores/session';

const hasToken = () => useSessionStore.getState().token !== null;

export function SignInScreen({ navigation }) {
  const [{ step, email }, setPlace] = useState({ step: 'landing', email: '' });
  // An address that the provider gave without vouching for it: `{email, ticket, message}`.
  const [unproved, setUnproved] = useState(null);
  const go = (to, address = email) => setPlace({ step: to, email: address });

  useEffect(() => {
    if (hasToken()) continueEntry();
    // A phone's browser often reloads the page while its owner is reading the mail.
    readAwaitedAddress().then((awaited) => awaited && setPlace({ step: 'code', email: awaited }));
    const appState = AppState.addEventListener('change', adoptStoredSession);
    // Someone who backs out no longer wants what they tapped.
    const stop = navigation.addListener('beforeRemove', () => hasToken() || forgetDestination());
    return () => {
      appState.remove();
      stop();
    };
  }, [navigation]);

  function changeAddress() {
    keepAwaitedAddress(null);
    go('email');
  }

  function begin(claim) {
    setUnproved(claim);
    go('email', claim?.email);
  }

  const stepBack = { code: changeAddress, email: () => go('landing') }[step];
  useBackStep(stepBack);

  if (step === 'code')
    return <CodeStep email={email} ticket={unproved?.ticket} onBack={stepBack} />;
  if (step === 'email') {
    return (
      <EmailStep
        email={readableEmail(email)}
        reason={unproved?.message}
        onSent={(address) => go('code', address)}
        onBack={stepBack}
      />
    );
  }
  return <Landing onEmail={() => begin(null)} onUnproved={begin} />;
}
