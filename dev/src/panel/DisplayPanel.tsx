import { Action, Section, type PanelProps } from './controls';

const PRESETS = {
  'As the phone': { language: 'system', textSize: 'system' },
  German: { language: 'de', textSize: 'system' },
  'German, largest text': { language: 'de', textSize: 'largest' },
} as const;

/** Settings has the same choices, but these leave the screen or sheet in front open. */
export function DisplayPanel({ engine }: Pick<PanelProps, 'engine'>) {
  return (
    <Section title="Display">
      <div className="row">
        {Object.entries(PRESETS).map(([label, preset]) => (
          <Action key={label} label={label} run={() => engine.preferences.update(preset)} />
        ))}
      </div>
    </Section>
  );
}
