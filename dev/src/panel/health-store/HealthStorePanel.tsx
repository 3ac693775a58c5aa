import { HEALTH_TYPES, type HealthType } from '@abt/engine';
import type { StoreSettings } from '../../stand-ins/health-store/system';
import { Action, Section, Switch, type PanelProps } from '../controls';
import { StoreWriter } from './StoreWriter';

const TYPE_NAMES: Record<HealthType, string> = {
  steps: 'steps',
  sleep: 'sleep',
  weight: 'weight',
  bodyFat: 'body fat',
  pressure: 'pressure',
  heartRate: 'heart rate',
};

const COMMON_SWITCHES = [
  ['allowsHistory', 'Allow older history'],
  ['isInstalled', 'Store is installed'],
  ['isSlow', 'Store is slow'],
  ['isFailing', 'Store fails'],
] as const;
const SWITCHES = {
  healthConnect: [['allowsBackground', 'Allow background reads'], ...COMMON_SWITCHES],
  appleHealth: [['isLocked', 'iPhone is locked'], ...COMMON_SWITCHES],
} as const;

export function HealthStorePanel({ phone, engine }: PanelProps) {
  const { settings, configure, fill } = phone.healthStore;

  const allow = (type: HealthType, isAllowed: boolean) =>
    configure({
      allowed: HEALTH_TYPES.filter((each) =>
        each === type ? isAllowed : settings().allowed.includes(each),
      ),
    });

  /** The other store knows none of this one's permissions or tokens. */
  async function changePlatform(platform: StoreSettings['platform']) {
    for (const type of HEALTH_TYPES) await engine.healthStore.disable(type);
    configure({ platform, asked: [], firstAskedAt: null });
    location.reload();
  }

  return (
    <Section title="Health store">
      <div className="row">
        <select
          aria-label="Kind of health store"
          defaultValue={settings().platform}
          onChange={({ target }) => void changePlatform(target.value as StoreSettings['platform'])}
        >
          <option value="healthConnect">Health Connect</option>
          <option value="appleHealth">Apple Health</option>
        </select>
        <Action label="Store 400 days" run={() => fill(400)} />
        <Action label="Store ten years" run={() => fill(3650)} />
      </div>
      <StoreWriter phone={phone} engine={engine} />
      <div className="row">
        {HEALTH_TYPES.map((type) => (
          <Switch
            key={type}
            label={`Allow ${TYPE_NAMES[type]}`}
            initial={settings().allowed.includes(type)}
            onChange={(isAllowed) => allow(type, isAllowed)}
          />
        ))}
        {SWITCHES[settings().platform].map(([setting, label]) => (
          <Switch
            key={setting}
            label={label}
            initial={settings()[setting]}
            onChange={(isOn) => configure({ [setting]: isOn })}
          />
        ))}
      </div>
      <div className="row">
        <Action label="Reopen the app" run={() => phone.appState.setActive(true)} />
        <Action label="Run the background task" run={engine.runInBackground} />
      </div>
    </Section>
  );
}
