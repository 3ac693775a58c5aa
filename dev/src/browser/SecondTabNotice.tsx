import { useEffect, useState } from 'react';

/** A reloaded page waits briefly for the previous page's lock, which needs no notice. */
const NOTICE_DELAY_MS = 1500;

/** Explains the wait while another tab holds `databaseLock`. */
export function SecondTabNotice({ databaseLock }: { databaseLock: Promise<void> }) {
  const [isVisible, setVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setVisible(true), NOTICE_DELAY_MS);
    const hideNotice = () => {
      clearTimeout(timer);
      setVisible(false);
    };
    void databaseLock.then(hideNotice);
    return hideNotice;
  }, [databaseLock]);

  if (!isVisible) return null;
  return (
    <main className="second-tab">
      <h1>The app is open in another tab</h1>
      <p>Its database serves one tab at a time. Close the other tab, and the app starts here.</p>
    </main>
  );
}
