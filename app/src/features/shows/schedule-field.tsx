import type { ReactNode } from 'react';
import { ChipGroup } from '../../ui/chips';
import { formatTime } from '../../ui/format';
import { Row } from '../../ui/layout';
import { SelectField } from '../../ui/select-field';
import { Field } from '../../ui/text-field';

const DAY_MS = 86_400_000;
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

/** `count` multiples of `step`, plus a saved show's `currentValue` if it is not among them. */
function listSteps(count: number, step: number, currentValue: number): number[] {
  const steps = Array.from({ length: count }, (_, index) => index * step);
  return [...new Set([...steps, currentValue])].sort((first, second) => first - second);
}

function DayAndTimeFields({ value, onChange }: { value: Date; onChange: (value: Date) => void }): ReactNode {
  const dayOffset = Math.round((new Date(value).setHours(0, 0, 0, 0) - buildDate(0, 0).getTime()) / DAY_MS);
  const minuteOfDay = value.getHours() * 60 + value.getMinutes();
  const dayOptions = listSteps(DAY_COUNT, 1, dayOffset).map((offset) => ({
    value: offset,
    label: buildDate(offset, 0).toLocaleDateString('en-US', {
      weekday: 'short',
      month: 'short',
      day: 'numeric',
    }),
  }));
  const timeOptions = listSteps((24 * 60) / STEP_MINUTES, STEP_MINUTES, minuteOfDay).map((minute) => ({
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
  canStartNow,
  onChange,
}: {
  value: string | null;
  error?: string;
  canStartNow: boolean;
  onChange: (value: string | null) => void;
}): ReactNode {
  const setDate = (date: Date): void => onChange(date.toISOString());
  const setIsScheduled = (isScheduled: boolean): void =>
    isScheduled ? setDate(buildDate(0, (new Date().getHours() + 2) * 60)) : onChange(null);
  return (
    <Field label="When" error={error}>
      {canStartNow && (
        <ChipGroup
          wrap
          label="When"
          options={WHEN_OPTIONS}
          value={value !== null}
          onChange={setIsScheduled}
        />
      )}
      {value !== null && <DayAndTimeFields value={new Date(value)} onChange={setDate} />}
    </Field>
  );
}
