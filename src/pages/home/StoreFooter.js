import { Button } from '../../components/Button';
import { Column, Row, Stitch } from '../../components/Layout';
import { space } from '../../components/theme';
import { POLICIES } from '../account/PolicyLinks';
import { usePageNavigation } from '../navigation';

/** What a first-time visitor looks for before trusting a store with a card. */
export function StoreFooter() {
  const navigation = usePageNavigation();
  return (
    <Column>
      <Stitch />
      <Row gap="none" wrap justify="center" style={{ columnGap: space.s }}>
        <Button
          small
          kind="quiet"
          href="/contact"
          label="Contact us"
          onPress={() => navigation.navigate('Contact')}
        />
        {Object.entries(POLICIES).map(([name, { title }]) => (
          <Button
            key={name}
            small
            kind="quiet"
            href={`/policies/${name}`}
            label={title}
            onPress={() => navigation.navigate('Policy', { name })}
          />
        ))}
      </Row>
    </Column>
  );
}
