import type { ReactNode } from 'react';
import { ChipGroup } from '../../ui/chips';
import { formatTime } from '../../ui/format';
import { Row } from '../../ui/layout';
import { SelectField } from '../../ui/select-field';
import { Field } from '../../ui/text-field';

const DAY_COUNT = 60;
const STEP_MINUTES = 15;
const WHEN_OPTIONS = [
  { value: false, label: 'Now' },
  { value: true, label: 'Schedule' },
];

/** A local time, `dayOffset` days from today. */
function buildDate(dayOffset: number, minuteOfDay: number): Date {
  const today = new Date();
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset, 0, minuteOfDay);
}

function DayAndTimeFields({ value, onChange }: { value: Date; onChange: (value: Date) => void }): ReactNode {
  const days = Array.from({ length: DAY_COUNT }, (_, offset) => buildDate(offset, 0));
  const dayOffset = days.findIndex((day) => day.toDateString() === value.toDateString());
  const minuteOfDay = value.getHours() * 60 + value.getMinutes();
  const dayOptions = days.map((day, offset) => ({
    value: offset,
    label: day.toLocaleDateString('en-US', { weekday: 'short', month: 'short', day: 'numeric' }),
  }));
  const timeOptions = Array.from(
    { length: (24 * 60) / STEP_MINUTES },
    (_, index) => index * STEP_MINUTES,
  ).map((minute) => ({
    value: minute,
    // Labelled on a date without a daylight-saving change.
    label: formatTime(new Date(2000, 0, 1, 0, minute)),
  }));

  return (
    <Row gap={8}>
      <SelectField
        grow
        label="Day"
        options={dayOptions}
        value={dayOffset}
        onChange={(offset) => onChange(buildDate(offset, minuteOfDay))}
      />
      <SelectField
        grow
        label="Time"
        options={timeOptions}
        value={minuteOfDay}
        onChange={(minute) => onChange(buildDate(dayOffset, minute))}
      />
    </Row>
  );
}

/** `value` is an ISO timestamp, or null for "now". */
export function ScheduleField({
  value,
  error,
  onChange,
}: {
  value: string | null;
  error?: string;
  onChange: (value: string | null) => void;
}): ReactNode {
  const setDate = (date: Date): void => onChange(date.toISOString());
  const setIsScheduled = (isScheduled: boolean): void =>
    isScheduled ? setDate(buildDate(0, (new Date().getHours() + 2) * 60)) : onChange(null);
  return (
    <Field label="When" error={error}>
      <ChipGroup wrap label="When" options={WHEN_OPTIONS} value={value !== null} onChange={setIsScheduled} />
      {value !== null && <DayAndTimeFields value={new Date(value)} onChange={setDate} />}
    </Field>
  );
}
