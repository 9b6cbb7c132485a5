import { ListRow } from '../../components/ListRow';
import { usePageNavigation } from '../navigation';

/** By the name in each one's address. */
export const POLICIES = /** @type {const} */ ({
  returns: { title: 'Returns', icon: 'return-down-back-outline', field: 'returnsPolicy' },
  privacy: { title: 'Privacy policy', icon: 'shield-checkmark-outline', field: 'privacyPolicy' },
  terms: { title: 'Terms', icon: 'document-text-outline', field: 'terms' },
});

export function PolicyLinks() {
  const navigation = usePageNavigation();
  return Object.entries(POLICIES).map(([name, { title, icon }]) => (
    <ListRow
      key={name}
      title={title}
      icon={icon}
      onPress={() => navigation.navigate('Policy', { name })}
    />
  ));
}
