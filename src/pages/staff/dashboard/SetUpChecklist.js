/** @import { Dashboard } from '../../../../server/rules/shapes/fulfilment.js' */
import { Icon } from '../../../components/Icon';
import { Column, Section } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Tag } from '../../../components/Tag';
import { usePageNavigation } from '../../navigation';

/** @type {{ name: keyof Dashboard['setUp'], title: string, detail: string, page?: string }[]} */
const STEPS = [
  {
    name: 'details',
    title: 'Add your store details',
    detail: 'Its name and color, a contact email, and a return address for packing slips.',
    page: 'Settings',
  },
  {
    name: 'products',
    title: 'Add your first products',
    detail: 'Import a Shopify, WooCommerce or Etsy file, or add them one by one.',
    page: 'Import',
  },
  {
    name: 'tax',
    title: 'Confirm your tax states',
    detail: 'Real payments stay closed until you do.',
    page: 'Tax',
  },
  {
    name: 'mail',
    title: 'Connect your mail',
    detail: 'On the server, set SMTP_URL and MAIL_FROM, then restart it.',
  },
  {
    name: 'stripe',
    title: 'Connect Stripe',
    detail:
      'On the server, set STRIPE_SECRET_KEY, STRIPE_PUBLISHABLE_KEY and STRIPE_WEBHOOK_SECRET to your live keys, then restart it.',
  },
];

/** Goes away once every step is done. @param {{ done: Dashboard['setUp'] }} props */
export function SetUpChecklist({ done }) {
  const navigation = usePageNavigation();
  const doneCount = STEPS.filter(({ name }) => done[name]).length;
  if (doneCount === STEPS.length) return null;
  return (
    <Section
      title="Open your store"
      action={<Tag tone="accent" label={`${doneCount} of ${STEPS.length} done`} />}
    >
      <Column gap="none">
        {STEPS.map(({ name, title, detail, page }) =>
          done[name] ? (
            <ListRow
              key={name}
              title={title}
              before={<Icon name="checkmark-circle" color="good" />}
              after={<Tag tone="good" label="Done" />}
            />
          ) : (
            <ListRow
              key={name}
              title={title}
              detail={detail}
              before={<Icon name="ellipse-outline" color="outline" />}
              onPress={page ? () => navigation.navigate(page) : undefined}
            />
          ),
        )}
      </Column>
    </Section>
  );
}
