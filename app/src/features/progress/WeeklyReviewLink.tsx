import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../ui/Icon';
import { List, ListRow } from '../../ui/List';
import { REVIEW_LOOK } from './looks';

/** The lasting way to the reviews. */
export function WeeklyReviewLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <List>
      <ListRow
        badge={<IconBadge {...REVIEW_LOOK} />}
        title={t('progress.title')}
        detail={t('progress.linkDetail')}
        onPress={() => navigation.navigate('WeeklyReview')}
      />
    </List>
  );
}
