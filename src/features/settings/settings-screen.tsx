import type { ReactNode } from 'react';
import { changeSettings } from '../../actions/preferences';
import { observeLatestBodyWeight } from '../../data/body-weights';
import type { Settings } from '../../domain/settings/types';
import {
  bodyWeightQuantity,
  REST_SECONDS,
  wholeQuantity,
  type Quantity,
} from '../../domain/units/quantities';
import { UNITS } from '../../domain/units/types';
import { countOf } from '../../domain/words';
import { Card, RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { SwitchRow } from '../../ui/switch-row';
import { useAppState, useFormat, useToday } from '../app-state/hooks';
import { useQuery } from '../app-state/use-query';
import { useRun } from '../app-state/use-run';
import { useAppNavigation } from '../navigation/routes';
import { AlertSettings } from './alert-settings';
import { DataSettings } from './data-settings';
import { SavedNumberField } from './saved-number-field';
import { useLogBodyWeight } from './use-log-body-weight';

const UNIT_OPTIONS = UNITS.map((value) => ({ value, label: value }));
const UP_TO_A_MINUTE = wholeQuantity({ min: 0, max: 60 }, 's');

type NumberSetting = {
  [Key in keyof Settings]: Settings[Key] extends number ? Key : never;
}[keyof Settings];

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { settings, bands } = useAppState((state) => state.preferences);
  const format = useFormat();
  const today = useToday();
  const run = useRun();
  const logBodyWeight = useLogBodyWeight();
  const latest = useQuery(observeLatestBodyWeight).data;

  const setting = (key: NumberSetting, quantity: Quantity) => ({
    quantity,
    value: settings[key],
    onSave: (value: number) => run(changeSettings, { [key]: value }),
  });

  return (
    <Screen avoidsKeyboard title="Settings">
      <Scroll>
        <Section title="Units and body">
          <Card>
            <Segmented
              label="Units"
              options={UNIT_OPTIONS}
              value={settings.unit}
              onChange={(unit) => run(changeSettings, { unit })}
            />
            <SavedNumberField
              key={settings.unit}
              label={`Body weight (${settings.unit})`}
              hint={
                latest
                  ? `Logged on ${format.day(latest.day, today)}. New workouts copy it.`
                  : 'Counts towards the volume of bodyweight exercises.'
              }
              quantity={bodyWeightQuantity(settings.unit)}
              value={latest?.weightKg ?? null}
              onSave={(weightKg) => logBodyWeight({ day: today, weightKg })}
            />
          </Card>
          <RowGroup>
            <ListRow title="Weight log" onPress={() => navigation.navigate('BodyWeight')} />
            <ListRow
              title="Bands"
              detail={bands.length > 0 ? countOf(bands.length, 'band') : undefined}
              onPress={() => navigation.navigate('Bands')}
            />
          </RowGroup>
        </Section>
        <Section title="Rest timer">
          <Card>
            <SavedNumberField
              label="Default rest (seconds)"
              hint="0 means no timer."
              {...setting('defaultRestSec', REST_SECONDS)}
            />
          </Card>
          <RowGroup>
            <SwitchRow
              title="Always start minimised"
              detail="Shows the pill instead of the full timer."
              value={settings.restStartsMinimised}
              onChange={(restStartsMinimised) => run(changeSettings, { restStartsMinimised })}
            />
          </RowGroup>
          <AlertSettings />
        </Section>
        <Section title="Hold timer">
          <Card>
            <SavedNumberField
              label="Lead-in (seconds)"
              {...setting('holdLeadInSec', UP_TO_A_MINUTE)}
            />
            <SavedNumberField
              label="Time to reach the phone (seconds)"
              hint="Taken off each timed hold."
              {...setting('holdReachSec', UP_TO_A_MINUTE)}
            />
            <SavedNumberField
              label="Beep every (seconds)"
              hint="0 leaves only the start, the target and your best."
              {...setting('holdBeepEverySec', UP_TO_A_MINUTE)}
            />
          </Card>
        </Section>
        <DataSettings />
      </Scroll>
    </Screen>
  );
}
