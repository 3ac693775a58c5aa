import { DAY_MS, HOUR_MS, localDate, localTime, MINUTE_MS, momentOfWallClock } from '@abt/core';
import { useEffect, useState } from 'react';
import { Action, Section, type PanelProps } from './controls';

const STEPS = {
  '+5 min': 5 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};
const ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Pacific/Auckland',
];

export function ClockPanel({ phone: { clock, appState }, engine }: PanelProps) {
  const [moment, setMoment] = useState(engine.time.moment);
  const [target, setTarget] = useState('');

  useEffect(() => {
    const show = () => setMoment(engine.time.moment());
    const timer = setInterval(show, 10_000);
    // After a jump, it is as if the user had just picked the phone up again.
    const stop = clock.onMove(() => {
      show();
      if (appState.isActive()) appState.setActive(true);
    });
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [clock, appState, engine]);

  const moveToTarget = () => {
    if (target) clock.moveTo(momentOfWallClock(Date.parse(`${target}Z`), clock.timeZone()).at);
  };

  return (
    <Section title="Clock">
      <div className="row">
        <strong>
          {localDate(moment)} {localTime(moment)}
        </strong>
        <select
          aria-label="Time zone"
          value={clock.timeZone()}
          onChange={({ target }) => clock.travelTo(target.value)}
        >
          {[...new Set([clock.timeZone(), ...ZONES])].sort().map((zone) => (
            <option key={zone}>{zone}</option>
          ))}
        </select>
      </div>
      <div className="row">
        {Object.entries(STEPS).map(([label, ms]) => (
          <Action key={label} label={label} run={() => clock.advance(ms)} />
        ))}
        <Action label="Real time" run={() => clock.moveTo(Date.now())} />
      </div>
      <div className="row">
        <input
          type="datetime-local"
          aria-label="Local time"
          value={target}
          onChange={({ target }) => setTarget(target.value)}
        />
        <Action label="Set the clock" run={moveToTarget} />
      </div>
    </Section>
  );
}
