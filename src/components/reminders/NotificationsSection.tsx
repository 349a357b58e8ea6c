import { useState, type FC } from 'react';
import { useScheduleFormatter } from '../../hooks/practice/useScheduleFormatter';
import { useStanding } from '../../hooks/practice/useStanding';
import { useDevice } from '../../hooks/useDevice';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { requestPermissionOnce } from '../../store/reminders/permission';
import {
  remindersChanged,
  selectReminders,
} from '../../store/reminders/remindersSlice';
import {
  Button,
  Card,
  Icon,
  ListRow,
  Section,
  Sheet,
  SwitchRow,
} from '../common';
import { SchedulePicker } from './SchedulePicker';

export const NotificationsSection: FC = () => {
  const { t } = useWords();
  const { formatSchedule } = useScheduleFormatter();
  const dispatch = useAppDispatch();
  const { reminders, crashes } = useDevice();
  const hasGoal = useStanding().week.goal !== undefined;
  const { isEnabled, wasPermissionRequested, hasPermission, schedule } =
    useAppSelector(selectReminders);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isActive = isEnabled && hasPermission;
  const isDenied = wasPermissionRequested && !hasPermission;
  const canRequestPermission = hasGoal && !wasPermissionRequested;
  const hintKey = hasGoal ? 'untilMet' : 'needsGoal';

  const handleToggle = (value: boolean): void => {
    dispatch(remindersChanged({ isEnabled: value }));
    if (value) {
      dispatch(requestPermissionOnce());
    }
  };

  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <Section title={t('practice.reminders.section')}>
      <Card rows>
        <SwitchRow
          icon={isActive ? 'bell-outline' : 'bell-off-outline'}
          title={t('practice.reminders.title')}
          line={t(`practice.reminders.${isDenied ? 'denied' : hintKey}`)}
          value={isActive}
          disabled={!hasPermission && !canRequestPermission}
          onChange={handleToggle}
        />
        {isDenied && (
          <ListRow
            role="link"
            icon="cog-outline"
            title={t('practice.reminders.openSettings')}
            trailing={<Icon name="open-in-new" size={20} tone="muted" />}
            onPress={() => reminders.openSystemSettings().catch(crashes.record)}
          />
        )}
        {isActive && hasGoal && (
          <ListRow
            icon="calendar-clock-outline"
            title={t('practice.reminders.when')}
            line={formatSchedule(schedule)}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Card>
      <Sheet
        open={isSheetOpen}
        title={t('practice.reminders.when')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <SchedulePicker
          schedule={schedule}
          onChange={nextSchedule =>
            dispatch(remindersChanged({ schedule: nextSchedule }))
          }
        />
      </Sheet>
    </Section>
  );
};
