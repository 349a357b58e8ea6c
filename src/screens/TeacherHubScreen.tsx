import { useRoute } from '@react-navigation/native';
import { useState, type FC } from 'react';
import { Page, PillTabs, TabTitle, TopBar } from '../components/common';
import { Ledger } from '../components/teaching/Ledger';
import { TrainingList } from '../components/teaching/TrainingList';
import { useAccount } from '../hooks/useAccount';
import { useWords } from '../hooks/useWords';
import { SCREENS } from '../navigation/screens';
import { TeacherRequestScreen } from './TeacherRequestScreen';

const TABS = ['ledger', 'trainings'] as const;

/** Registered as a bottom tab for verified teachers, and as a stack screen for deep links. */
export const TeacherHubScreen: FC = () => {
  const { t } = useWords();
  const { user } = useAccount();
  const Header = useRoute().name === SCREENS.teacherTab ? TabTitle : TopBar;
  const [activeTab, setActiveTab] = useState<(typeof TABS)[number]>('ledger');

  if (!user.isTeacher) {
    return <TeacherRequestScreen />;
  }
  return (
    <Page header={<Header title={t('common.tabs.teacherHub')} />}>
      <PillTabs
        options={TABS}
        value={activeTab}
        labelOf={tab => t(`teaching.tabs.${tab}`)}
        onChange={setActiveTab}
      />
      {activeTab === 'ledger' ? <Ledger /> : <TrainingList />}
    </Page>
  );
};
