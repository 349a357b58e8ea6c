import type { Goal } from '@remanso/core/model/goals';
import { useState, type FC } from 'react';
import { Page, Section, TabTitle, Waiting } from '../components/common';
import { BenefitBars } from '../components/goals/BenefitBars';
import { GoalSheet } from '../components/goals/GoalSheet';
import { MonthCalendar } from '../components/goals/MonthCalendar';
import { ThisWeek } from '../components/goals/ThisWeek';
import { WeekChart } from '../components/goals/WeekChart';
import { NotificationsSection } from '../components/reminders/NotificationsSection';
import { usePracticePull } from '../hooks/practice/usePracticePull';
import { useStanding } from '../hooks/practice/useStanding';
import { useAppDispatch } from '../hooks/useStore';
import { useWords } from '../hooks/useWords';
import { setGoal } from '../store/practice/actions';
import { requestPermissionOnce } from '../store/reminders/permission';

export const ProgressScreen: FC = () => {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { loaded, error, retry } = usePracticePull();
  const { today, week, weeks, streaks, days, benefits } = useStanding();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const header = <TabTitle title={t('common.tabs.progress')} />;

  const handleSave = (goal: Goal): void => {
    setIsSheetOpen(false);
    dispatch(setGoal(goal));
    dispatch(requestPermissionOnce());
  };

  if (!loaded) {
    return (
      <Page header={header}>
        <Waiting error={error} onRetry={retry} />
      </Page>
    );
  }
  return (
    <Page header={header}>
      <ThisWeek
        week={week}
        streaks={streaks}
        onEditGoal={() => setIsSheetOpen(true)}
      />
      <Section title={t('practice.lastWeeks')}>
        <WeekChart weeks={weeks} />
      </Section>
      <Section title={t('practice.byBenefit')}>
        <BenefitBars benefits={benefits} />
      </Section>
      <Section title={t('practice.calendar.title')}>
        <MonthCalendar
          days={days}
          today={today}
          firstDay={week.goal?.weekStartsOn}
        />
      </Section>
      {week.goal && <NotificationsSection />}
      <GoalSheet
        open={isSheetOpen}
        goal={week.goal}
        onSave={handleSave}
        onClose={() => setIsSheetOpen(false)}
      />
    </Page>
  );
};
