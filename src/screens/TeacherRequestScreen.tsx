import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type FC } from 'react';
import { Button, EmptyNotice, Note, Page, TopBar } from '../components/common';
import { RequestForm } from '../components/teaching/RequestForm';
import { RequestIntro } from '../components/teaching/RequestIntro';
import { useTeacherStatus } from '../hooks/teaching/useTeacherStatus';
import { useAccount } from '../hooks/useAccount';
import { useWords } from '../hooks/useWords';
import { SCREENS } from '../navigation/screens';

const OPEN_HUB = StackActions.popTo(SCREENS.tabs, {
  screen: SCREENS.teacherTab,
});

export const TeacherRequestScreen: FC = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  const { email } = useAccount().user;
  const { status, request } = useTeacherStatus();
  const [editing, setEditing] = useState(false);
  const header = <TopBar title={t('teaching.status.title')} />;

  if (status === 'verified') {
    return (
      <Page header={header}>
        <EmptyNotice
          icon="check-decagram"
          title={t('teaching.status.verified')}
          line={t('teaching.request.verifiedLine')}
          action={{
            label: t('teaching.request.openHub'),
            onPress: () => navigation.dispatch(OPEN_HUB),
          }}
        />
      </Page>
    );
  }
  if (status === 'pending' && !editing) {
    return (
      <Page header={header}>
        <EmptyNotice
          icon="email-fast-outline"
          title={t('teaching.status.pending')}
          line={t('teaching.request.pendingLine', { email })}
        />
        <Button
          kind="soft"
          label={t('teaching.request.change')}
          onPress={() => setEditing(true)}
        />
      </Page>
    );
  }
  return (
    <Page header={header}>
      {(status === 'declined' || status === 'revoked') && (
        <Note
          danger
          text={t(`teaching.request.${status}`, { reason: request?.reason })}
        />
      )}
      <RequestIntro />
      <RequestForm request={request} onSent={() => setEditing(false)} />
    </Page>
  );
};
