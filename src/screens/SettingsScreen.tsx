import type { FC } from 'react';
import { AccountRows } from '../components/account/AccountRows';
import { ProfileRow } from '../components/account/ProfileRow';
import { LEVEL_ICONS } from '../components/catalog/icons';
import { Card, ListRow, Page, Section, TopBar } from '../components/common';
import { LegalLinks } from '../components/membership/LegalLinks';
import { MembershipSettings } from '../components/membership/MembershipSettings';
import { NotificationsSection } from '../components/reminders/NotificationsSection';
import { useAccount } from '../hooks/useAccount';
import { useWords } from '../hooks/useWords';
import { LANGUAGE_NAMES } from '../i18n/languageNames';
import { SCREENS, type ScreenProps } from '../navigation/screens';

export const SettingsScreen: FC<ScreenProps<'Settings'>> = ({ navigation }) => {
  const { t } = useWords();
  const { user } = useAccount();
  const none = t('account.settings.noneChosen');
  const interests = user.interests.map(benefit =>
    t(`catalog.benefits.${benefit}`),
  );

  return (
    <Page header={<TopBar title={t('account.settings.title')} />}>
      <Section title={t('account.settings.profile')}>
        <Card rows>
          <ProfileRow
            name="displayName"
            icon="account-outline"
            line={user.displayName}
          />
          <ListRow
            icon="email-outline"
            title={t('account.signIn.email')}
            line={user.email}
          />
          <ProfileRow
            name="language"
            icon="translate"
            line={LANGUAGE_NAMES[user.language]}
          />
        </Card>
      </Section>
      <MembershipSettings />
      <Section title={t('account.settings.practice')}>
        <Card rows>
          <ProfileRow
            name="interests"
            icon="heart-outline"
            line={interests.join(', ') || none}
          />
          <ProfileRow
            name="level"
            icon={LEVEL_ICONS[user.level]}
            line={t(`catalog.levels.${user.level}`)}
          />
          <ListRow
            icon="hand-back-left-outline"
            title={t('account.settings.avoided')}
            line={
              user.avoided.length
                ? t('account.settings.chosen', { count: user.avoided.length })
                : none
            }
            onPress={() => navigation.navigate(SCREENS.avoided)}
          />
        </Card>
      </Section>
      <NotificationsSection />
      <Section title={t('account.settings.account')}>
        <AccountRows />
      </Section>
      <LegalLinks />
    </Page>
  );
};
