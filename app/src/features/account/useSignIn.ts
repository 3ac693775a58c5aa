import { useCommand } from '../../data/useCommand';
import { useLanguage } from '../../i18n/useLanguage';

/** The props of a button that signs in. */
export function useSignIn() {
  const language = useLanguage();
  const { mutate, isPending } = useCommand(({ account }) => account.signIn(language));
  return {
    busy: isPending,
    onPress: () => {
      if (!isPending) mutate();
    },
  };
}
