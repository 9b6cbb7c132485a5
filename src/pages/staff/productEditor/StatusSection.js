/** @import { ProductForm } from './useProductForm' */
import { DateField } from '../../../components/DateField';
import { Field, FieldNote } from '../../../components/Field';
import { Row, Section } from '../../../components/Layout';
import { RadioList } from '../../../components/Select';

const STATUSES = /** @type {const} */ ([
  { value: 'active', label: 'Published', hint: 'In the store now' },
  { value: 'scheduled', label: 'Scheduled', hint: 'A drop, hidden until its time' },
  { value: 'draft', label: 'Draft', hint: 'Only staff can see it' },
  { value: 'archived', label: 'Archived', hint: 'No longer sold; orders keep it' },
]);

/** @param {{ form: ProductForm, timeZone: string }} props */
export function StatusSection({ form, timeZone }) {
  const { standing } = form.draft;
  return (
    <Section title="Status">
      <RadioList
        label="Status"
        options={STATUSES}
        value={standing}
        onChange={(next) => form.set({ standing: next })}
      />
      {standing === 'scheduled' && (
        <>
          <Row gap="m" align="flex-start">
            <DateField fill label="Drop day" {...form.field('dropDay')} />
            <Row style={{ width: 116 }}>
              <Field
                fill
                label="Drop time"
                autoCapitalize="characters"
                autoCorrect={false}
                {...form.field('dropClock')}
              />
            </Row>
          </Row>
          <FieldNote
            error={form.errors.publishAt}
            hint={`In the store's time zone, ${timeZone.replace(/_/g, ' ')}.`}
          />
        </>
      )}
    </Section>
  );
}
