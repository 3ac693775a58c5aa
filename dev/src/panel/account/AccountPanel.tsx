import { useEffect, useState } from 'react';
import { mailedCodes } from './mailbox';
import { backend } from '../../browser/accountSetup';
import { Section, Switch, type PanelProps } from '../controls';

const MAIL_CHECK_MS = 1000;

function NewestCode({ mailboxUrl }: { mailboxUrl: string }) {
  const [newest, setNewest] = useState<{ to?: string; code?: string }>();

  useEffect(() => {
    const timer = setInterval(() => {
      mailedCodes(mailboxUrl).then(
        ([first]) => setNewest(first),
        () => setNewest(undefined),
      );
    }, MAIL_CHECK_MS);
    return () => clearInterval(timer);
  }, [mailboxUrl]);

  if (!newest) return <p>Sign in with any address. The mailed code appears here.</p>;
  return (
    <p>
      Code mailed to {newest.to}: <strong>{newest.code}</strong>
    </p>
  );
}

export function AccountPanel({ phone: { network } }: PanelProps) {
  return (
    <Section title="Account">
      <Switch
        label="Airplane mode"
        initial={network.isInAirplaneMode()}
        onChange={network.setAirplaneMode}
      />
      {backend.mailboxUrl ? (
        <>
          <NewestCode mailboxUrl={backend.mailboxUrl} />
          <small>A second browser profile is a second phone.</small>
        </>
      ) : (
        <small>No server is running. With PostgreSQL, “npm run dev” starts one.</small>
      )}
    </Section>
  );
}
