import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton } from '../../ui/Button';
import { CompanionFigure } from '../../ui/companion/CompanionFigure';
import { IconBadge } from '../../ui/Icon';
import { useIsCovered } from '../../ui/overlay/Layer';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { OnboardingSignIn } from '../account/OnboardingSignIn';
import { InterruptedNotice } from '../transfer/InterruptedNotice';
import { OnboardingTransfer } from '../transfer/OnboardingTransfer';

const PROMISES = [
  { name: 'track', glyph: HeartPulse, tone: 'crimson' },
  { name: 'habits', glyph: CircleCheck, tone: 'green' },
  { name: 'privacy', glyph: ShieldCheck, tone: 'blue' },
] as const;

/** Below this, the greeting shrinks so that every way to start stays in sight. */
const ROOMY_HEIGHT = 780;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  return (
    <Screen
      title={t('onboarding.welcome')}
      isRoot
      actions={
        <IconButton
          glyph={Info}
          label={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      }
      footer={
        <OnboardingSignIn>
          <Button
            label={t('onboarding.useLocally')}
            onPress={() => navigation.navigate('AboutYou')}
          />
        </OnboardingSignIn>
      }
    >
      <InterruptedNotice />
      <Stack gap={isRoomy ? 'lg' : 'gap'} justify="center" style={{ flexGrow: 1 }}>
        <Stack align="center" gap="sm">
          <CompanionFigure
            mood="thriving"
            look="sprout"
            size={isRoomy ? 170 : 96}
            lively={!useIsCovered()}
          />
          <Text variant={isRoomy ? 'title' : 'heading'} align="center">
            {t('onboarding.headline')}
          </Text>
        </Stack>
        {PROMISES.map(({ name, glyph, tone }) => (
          <Row key={name} gap="md">
            <IconBadge glyph={glyph} tone={tone} />
            <Text>{t(`onboarding.promise.${name}`)}</Text>
          </Row>
        ))}
      </Stack>
      <OnboardingTransfer />
    </Screen>
  );
}
