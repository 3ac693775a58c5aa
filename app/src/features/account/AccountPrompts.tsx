import { useEffect } from 'react';
import { useCloseSheet, useOpenSheet } from '../../ui/overlay/sheets';
import { ErasedSheet } from './ErasedSheet';
import { OtherAccountSheet } from './OtherAccountSheet';
import { useAccountStatus } from './queries';

const QUESTIONS = new Map([
  ['undecided', <OtherAccountSheet />],
  ['erased', <ErasedSheet />],
]);

const useQuestion = () => QUESTIONS.get(useAccountStatus().mode);

/** Closes once the question is settled, in whichever way. */
function Prompt() {
  const close = useCloseSheet();
  const question = useQuestion();

  useEffect(() => {
    if (!question) close();
  }, [question, close]);

  return question;
}

/** Asks what cannot wait, over whichever screen is open. */
export function AccountPrompts() {
  const openSheet = useOpenSheet();
  const question = useQuestion();

  useEffect(() => {
    if (question) openSheet(<Prompt />);
  }, [question, openSheet]);

  return null;
}
