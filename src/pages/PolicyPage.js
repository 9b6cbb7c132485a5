import { Button } from '../components/Button';
import { Column, Stitch } from '../components/Layout';
import { Loadable } from '../components/Loadable';
import { Page } from '../components/Page';
import { Text } from '../components/Text';
import { usePoliciesQuery } from '../state/storeDetails';
import { POLICIES } from './account/PolicyLinks';
import { usePageTitle } from './navigation';
import { NotFoundPage } from './NotFoundPage';

/** @param {import('./navigation').PageProps} props */
export function PolicyPage({ navigation, route }) {
  const policy = Object.entries(POLICIES).find(([name]) => name === route.params?.name)?.[1];
  const query = usePoliciesQuery();
  usePageTitle(policy?.title);
  if (!policy) return <NotFoundPage />;

  return (
    <Loadable query={query}>
      {(policies) => (
        <Page onRefresh={query.refetch}>
          <Column gap="l">
            {policies[policy.field].split(/\n\s*\n/).map((paragraph, position) => (
              <Text key={position} selectable>
                {paragraph}
              </Text>
            ))}
          </Column>
          <Stitch />
          <Column gap="s" align="flex-start">
            <Button
              kind="quiet"
              flush
              role="link"
              label="Questions? Contact us"
              onPress={() => navigation.navigate('Contact')}
            />
            {policy === POLICIES.privacy && (
              <Button
                kind="quiet"
                flush
                role="link"
                label="Delete your account"
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            )}
          </Column>
        </Page>
      )}
    </Loadable>
  );
}
