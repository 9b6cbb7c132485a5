/** @import { SettingsForm } from './settingsForm' */
import { Toggle } from '../../../components/Choice';
import { Field } from '../../../components/Field';
import { Section } from '../../../components/Layout';
import { Select } from '../../../components/Select';
import { AccentField } from './AccentField';

const TIME_ZONES = Object.entries({
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'America/Adak': 'Aleutian',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Atlantic',
  'Pacific/Guam': 'Chamorro',
  'Pacific/Pago_Pago': 'Samoa',
}).map(([value, label]) => ({ value, label, hint: value }));

/** @param {{ form: SettingsForm }} props */
export function StoreSection({ form }) {
  const { timeZone } = form.values;
  // The API takes any zone, so the one in use may be none of ours.
  const zones = TIME_ZONES.some(({ value }) => value === timeZone)
    ? TIME_ZONES
    : [{ value: timeZone, label: timeZone }, ...TIME_ZONES];
  return (
    <Section title="Your store">
      <Field label="Store name" autoCapitalize="words" {...form.field('name')} />
      <AccentField {...form.field('accent')} />
      <Field
        label="Contact email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        {...form.field('contactEmail')}
      />
      <Field
        label="Contact phone"
        inputMode="tel"
        autoComplete="tel"
        {...form.field('contactPhone')}
      />
      <Field
        label="Return address"
        hint="Printed on packing slips."
        multiline
        {...form.field('returnAddress')}
      />
      <Select label="Time zone" options={zones} {...form.choice('timeZone')} />
    </Section>
  );
}

/** @param {{ form: SettingsForm }} props */
export function ShippingSection({ form }) {
  return (
    <Section title="Shipping and stock">
      <Field
        label="Delivery estimate"
        hint="Shoppers see this at checkout."
        {...form.field('deliveryEstimate')}
      />
      <Field
        label="Days until marked delivered"
        hint="Counted from shipping, unless you or the shopper mark it sooner."
        inputMode="numeric"
        {...form.field('autoDeliverDays')}
      />
      <Field
        label="Low-stock level"
        hint="The dashboard lists variants with this many units or fewer."
        inputMode="numeric"
        {...form.field('lowStockAt')}
      />
      <Toggle
        label="Ship to US territories"
        hint="Puerto Rico, Guam, the US Virgin Islands and others"
        {...form.choice('shipsToTerritories')}
      />
      <Toggle
        label="Ship to military addresses"
        hint="APO, FPO and DPO"
        {...form.choice('shipsToMilitary')}
      />
    </Section>
  );
}

/** @param {{ form: SettingsForm }} props */
export function PoliciesSection({ form }) {
  return (
    <Section title="Policies">
      <Field label="Returns policy" multiline {...form.field('returnsPolicy')} />
      <Field label="Privacy policy" multiline {...form.field('privacyPolicy')} />
      <Field label="Terms" multiline {...form.field('terms')} />
    </Section>
  );
}
