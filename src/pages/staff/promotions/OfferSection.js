/** @import { PromotionDraft } from './promotionDraft' */
import { Field } from '../../../components/Field';
import { Row, Section } from '../../../components/Layout';
import { MoneyField } from '../../../components/MoneyField';
import { RadioList } from '../../../components/Select';

const OFFERS = /** @type {const} */ ([
  { value: 'percent', label: 'A percent off' },
  { value: 'fixed', label: 'An amount off' },
  { value: 'none', label: 'An announcement', hint: 'News on Home, such as a drop, with no code' },
]);

/** @param {{ form: ReturnType<typeof import('../../useForm').useForm<PromotionDraft>> }} props */
export function OfferSection({ form }) {
  const { offer } = form.values;
  const isDiscount = offer !== 'none';
  return (
    <Section title="Offer">
      <RadioList label="Offer" options={OFFERS} {...form.choice('offer')} />
      {isDiscount && (
        <>
          <Field
            label="Code"
            hint="What shoppers type in their cart, like SPARKLE10."
            autoCapitalize="characters"
            autoCorrect={false}
            {...form.field('code')}
          />
          <Row gap="m" align="flex-start">
            {offer === 'percent' ? (
              <Field fill label="Percent off" inputMode="numeric" {...form.field('value')} />
            ) : (
              <MoneyField fill label="Amount off" {...form.field('value')} />
            )}
            <MoneyField
              fill
              label="Minimum subtotal"
              placeholder="None"
              {...form.field('minSubtotalCents')}
            />
          </Row>
          <Row gap="m" align="flex-start">
            <Field
              fill
              label="Total uses"
              placeholder="No limit"
              inputMode="numeric"
              {...form.field('maxUses')}
            />
            <Field
              fill
              label="Uses per shopper"
              placeholder="No limit"
              inputMode="numeric"
              {...form.field('maxUsesPerShopper')}
            />
          </Row>
        </>
      )}
      <Field
        label="Headline"
        hint={`${isDiscount ? 'Optional. ' : ''}Shown in the banner and the notification.`}
        {...form.field('headline')}
      />
    </Section>
  );
}
