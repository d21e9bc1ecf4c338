import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, useTransition } from 'react';
import { useStore } from 'zustand';
import { Button } from '../controls/Button';
import { Form } from '../controls/Form';
import { Input } from '../controls/Input';
import { useSimulator } from '../SimulatorContext';
import { Section } from './Section';

const DURATIONS_MS_BY_LABEL = {
  '+10 s': 10 * 1000,
  '+1 min': millisecondsInMinute,
  '+15 min': 15 * millisecondsInMinute,
  '+1 h': 60 * millisecondsInMinute,
};

/** Never returns an earlier minute, which would put History out of order. */
function findNextOccurrence(localTime, now) {
  const occurrenceToday = parse(localTime, 'HH:mm', now);
  const hasPassed = occurrenceToday < startOfMinute(now);
  return addDays(occurrenceToday, hasPassed ? 1 : 0).getTime();
}

export function ClockSection() {
  const { adapters, clockDriver, displayStore, publishState } = useSimulator();
  const clockText = useStore(displayStore, ({ time }) =>
    format(time, 'EEE d MMM, HH:mm:ss'),
  );
  const [localTime, setLocalTime] = useState('23:30');
  const [isChanging, startTransition] = useTransition();

  function changeClock(applyChange) {
    startTransition(async () => {
      await applyChange();
      publishState();
    });
  }

  function setClock() {
    changeClock(() =>
      clockDriver.setTime(
        findNextOccurrence(localTime, adapters.clock.getTime()),
      ),
    );
  }

  return (
    <Section title="Clock" note={clockText}>
      <Form onSubmit={setClock}>
        <div className="inline-fields">
          <Input
            label="Time"
            type="time"
            required
            value={localTime}
            onChange={setLocalTime}
          />
          <Button type="submit" aria-disabled={isChanging}>
            Set clock
          </Button>
        </div>
      </Form>
      <div className="button-row">
        {Object.entries(DURATIONS_MS_BY_LABEL).map(([label, durationMs]) => (
          <Button
            key={label}
            aria-disabled={isChanging}
            onClick={() =>
              changeClock(() => clockDriver.advanceTime(durationMs))
            }
          >
            {label}
          </Button>
        ))}
      </div>
    </Section>
  );
}
