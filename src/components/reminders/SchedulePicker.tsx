import type { ReminderSchedule } from '@remanso/core/rules/reminders';
import xor from 'lodash/xor';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useScheduleFormatter } from '../../hooks/practice/useScheduleFormatter';
import { useWords } from '../../hooks/useWords';
import { AppText, Card, Row } from '../common';
import { Stepper } from './Stepper';
import { WeekdayToggle } from './WeekdayToggle';

const MINUTES_PER_DAY = 24 * 60;
const STEPPERS = [
  { unit: 'hours', stepMinutes: 60 },
  { unit: 'minutes', stepMinutes: 5 },
] as const;

interface Props {
  schedule: ReminderSchedule;
  onChange: (schedule: ReminderSchedule) => void;
}

export const SchedulePicker: FC<Props> = ({ schedule, onChange }) => {
  const { t } = useWords();
  const { weekdayOptions, formatTime } = useScheduleFormatter();

  const toggleWeekday = (weekday: number): void =>
    onChange({ ...schedule, weekdays: xor(schedule.weekdays, [weekday]) });

  /** Wraps around at midnight. */
  const shiftTime = (offsetMinutes: number): void => {
    const shifted = schedule.hours * 60 + schedule.minutes + offsetMinutes;
    const minuteOfDay = (shifted + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    onChange({
      ...schedule,
      hours: Math.floor(minuteOfDay / 60),
      minutes: minuteOfDay % 60,
    });
  };

  return (
    <>
      <Row gap={0} style={styles.weekdays}>
        {weekdayOptions.map(option => (
          <WeekdayToggle
            key={option.weekday}
            option={option}
            isSelected={schedule.weekdays.includes(option.weekday)}
            onPress={() => toggleWeekday(option.weekday)}
          />
        ))}
      </Row>
      <Card>
        <AppText variant="brand" centered aria-live="polite">
          {formatTime(schedule)}
        </AppText>
        <Row wrap>
          {STEPPERS.map(({ unit, stepMinutes }) => (
            <Stepper
              key={unit}
              label={t(`practice.reminders.${unit}.name`)}
              decrementLabel={t(`practice.reminders.${unit}.earlier`)}
              incrementLabel={t(`practice.reminders.${unit}.later`)}
              onDecrement={() => shiftTime(-stepMinutes)}
              onIncrement={() => shiftTime(stepMinutes)}
            />
          ))}
        </Row>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  // Seven 44-point targets need 308 points, so on a 320-point screen they overlap the padding.
  weekdays: { justifyContent: 'space-evenly', marginHorizontal: -14 },
});
