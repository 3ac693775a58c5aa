import type { LearnMoreRecord } from '@abt/engine';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { useShell } from '../../shell';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/overlay/Sheet';
import { useToast } from '../../ui/overlay/Toast';
import { useCloseSheet } from '../../ui/overlay/sheets';
import { Text } from '../../ui/Text';

function WebLink({ url }: { url: string }) {
  const { t } = useTranslation();
  const shell = useShell();
  const toast = useToast();
  const close = useCloseSheet();
  const open = () =>
    void shell.openWebPage(url).catch(() => {
      close();
      toast({ message: t('habits.noBrowser') });
    });
  return (
    <>
      <Button glyph={ExternalLink} label={t('habits.readOn')} onPress={open} />
      <Text variant="axis" color="muted" align="center">
        {t('habits.opens', { site: new URL(url).hostname.replace(/^www\./, '') })}
      </Text>
    </>
  );
}

export function LearnMoreSheet({ record: { title, summary, url } }: { record: LearnMoreRecord }) {
  return (
    <Sheet title={title} footer={url !== undefined && <WebLink url={url} />}>
      <Text>{summary}</Text>
    </Sheet>
  );
}
