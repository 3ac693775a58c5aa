import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/Icon';
import { ListRow } from '../../ui/List';
import { useToast } from '../../ui/overlay/Toast';
import { Row } from '../../ui/Stack';
import { space } from '../../ui/theme';
import { REVIEW_LOOK } from './looks';
import { useOfferedWeek } from './queries';

/** Today's offer, from Monday until the review is opened or turned down. */
export function WeeklyReviewCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const week = useOfferedWeek();
  const skip = useCommand(async ({ progress }) => {
    await progress.closeOffer();
    toast({ message: t('progress.whereToFind') });
  });
  if (!week) return null;
  return (
    <Card gap="xs" style={{ paddingTop: space.xs }}>
      <ListRow
        badge={<IconBadge {...REVIEW_LOOK} />}
        title={t('progress.offer.title')}
        detail={format.range(week)}
      />
      <Row wrap justify="flex-end">
        <Button small variant="plain" label={t('progress.offer.skip')} onPress={skip.mutate} />
        <Button
          small
          label={t('progress.offer.open')}
          onPress={() => navigation.navigate('WeeklyReview')}
        />
      </Row>
    </Card>
  );
}
