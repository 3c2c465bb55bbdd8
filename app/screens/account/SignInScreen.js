import { useEffect, useState } from 'react';
import { CodeStep } from '../../components/account/CodeStep';
import { EmailStep } from '../../components/account/EmailStep';
import { Landing } from '../../components/account/Landing';
import { continueEntry, forgetDestination } from '../../services/links';
import { useSessionStore } from '../../stores/session';

const hasToken = () => useSessionStore.getState().token !== null;

export function SignInScreen({ navigation }) {
  const [step, setStep] = useState('landing');
  const [email, setEmail] = useState('');

  useEffect(() => {
    if (hasToken()) continueEntry();
    // Someone who backs out no longer wants what they tapped.
    return navigation.addListener('beforeRemove', () => hasToken() || forgetDestination());
  }, [navigation]);

  function awaitCode(address) {
    setEmail(address);
    setStep('code');
  }

  if (step === 'code') return <CodeStep email={email} onBack={() => setStep('email')} />;
  if (step === 'email') {
    return <EmailStep email={email} onSent={awaitCode} onBack={() => setStep('landing')} />;
  }
  return <Landing onEmail={() => setStep('email')} />;
}
