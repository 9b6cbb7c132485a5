/** @import { Offer } from '../../../server/rules/shapes/promotion.js' */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { text } from '../../../server/rules/fields.js';
import { describeOffer, minimumFault } from '../../../server/rules/offers.js';
import { MAX_CODE_LENGTH } from '../../../server/rules/promotions.js';
import { Button, IconButton } from '../../components/Button';
import { Field } from '../../components/Field';
import { Column, Row } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useCartActions } from '../../state/cart/useCart';
import { useTryCodeMutation } from '../../state/checkout';
import { useIsOffline } from '../../state/connection';
import { useBannerQuery } from '../../state/promotions';
import { useForm } from '../useForm';

const RULES = { code: text('A code', { max: MAX_CODE_LENGTH }) };

/** @param {{ offer: Offer | null, subtotalCents: number }} props */
export function PromoCode({ offer, subtotalCents }) {
  return offer ? <AppliedCode offer={offer} subtotalCents={subtotalCents} /> : <CodeEntry />;
}

export function CodeEntry() {
  return (
    <Column gap="s">
      <CodeForm />
      <AdvertisedCode />
    </Column>
  );
}

/** The code on Home's banner, so that nobody has to remember it. */
function AdvertisedCode() {
  const { keep } = useCartActions();
  const promotion = useBannerQuery().data?.promotion;
  const isOffline = useIsOffline();
  const code = promotion?.code;
  if (!code) return null;
  return (
    <Button
      kind="quiet"
      small
      flush
      icon="pricetag-outline"
      label={`Use ${code} for ${describeOffer(promotion)}`}
      disabled={isOffline}
      onPress={() => keep({ offer: { ...promotion, code } })}
    />
  );
}

function CodeForm() {
  const { keep } = useCartActions();
  const [tryCode] = useTryCodeMutation();
  const isOffline = useIsOffline();
  const form = useForm({
    initial: { code: '' },
    rules: RULES,
    async onSubmit({ code }) {
      const { offer, promoError } = await tryCode(code).unwrap();
      if (!offer) throw new Error(promoError);
      keep({ offer });
    },
  });
  return (
    <Field
      label="Promo code"
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="done"
      onSubmitEditing={form.submit}
      {...form.field('code')}
      error={form.errors.code ?? form.error}
      after={
        <Button
          label="Apply"
          kind="quiet"
          busy={form.isBusy}
          disabled={isOffline}
          onPress={form.submit}
          style={{ paddingHorizontal: space.l }}
        />
      }
    />
  );
}

/** @param {{ offer: Offer, subtotalCents: number }} props */
function AppliedCode({ offer, subtotalCents }) {
  const { code } = offer;
  const { keep } = useCartActions();
  const [tryCode] = useTryCodeMutation();

  // A kept code may have ended, changed or been used up since it was typed.
  useFocusEffect(
    useCallback(() => {
      const check = tryCode(code);
      check.then(({ data }) => {
        if (!data) return;
        if (data.offer) keep({ offer: data.offer });
        else keep({ offer: null, notes: [`${code} was removed. ${data.promoError}`] });
      });
      return () => check.abort();
    }, [code, keep, tryCode]),
  );

  const shortfall = minimumFault(offer, subtotalCents);
  return (
    <Row>
      <Column gap="xs" align="flex-start" fill>
        <Tag label={code} tone={shortfall ? 'warn' : 'good'} />
        <Text variant="small" color="muted" role="status">
          {shortfall ?? describeOffer(offer)}
        </Text>
      </Column>
      <IconButton icon="close" label="Remove code" onPress={() => keep({ offer: null })} />
    </Row>
  );
}
