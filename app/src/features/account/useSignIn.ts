import { useCommand } from '../../data/useCommand';
import { usePageLanguage } from './queries';

/** The props of a button that signs in. */
export function useSignIn() {
  const language = usePageLanguage();
  const { mutate, isPending } = useCommand(({ account }) => account.signIn(language));
  return {
    busy: isPending,
    onPress: () => {
      if (!isPending) mutate();
    },
  };
}
