import { useEffect, useState, type ReactElement } from 'react';
import { device } from '@/services/device';
import {
  forgetAwaitedCode,
  keepAwaitedCode,
  readAwaitedCode,
  type AwaitedCode,
} from '@/services/session/awaitedCode';
import { useSessionKeeper } from '@/store/hooks';
import type { SignedOutReason } from '@/store/sessionKeeper';
import { CodeStep } from './CodeStep';
import { Welcome } from './Welcome';

interface Step {
  awaited?: AwaitedCode;
  lastEmail?: string;
}

export function SignInScreen({ reason }: { reason?: SignedOutReason }): ReactElement | null {
  const { api } = useSessionKeeper();
  const [step, setStep] = useState<Step>();
  useEffect(() => {
    void readAwaitedCode(device.storage, device.now()).then((awaited) => setStep({ awaited }));
  }, []);
  if (!step) return null;

  async function sendCode(email: string): Promise<void> {
    const { delivery } = await api.requestCode(email);
    const awaited = { email, delivery, sentAt: device.now() };
    await keepAwaitedCode(device.storage, awaited);
    setStep({ awaited });
  }
  const { awaited, lastEmail } = step;
  if (!awaited) return <Welcome {...{ reason, lastEmail, sendCode }} />;

  const goBack = (): void => {
    void forgetAwaitedCode(device.storage);
    setStep({ lastEmail: awaited.email });
  };
  return <CodeStep awaited={awaited} sendCode={sendCode} onBack={goBack} />;
}
