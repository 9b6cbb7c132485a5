import { Button } from '../../components/Button';
import { Chip } from '../../components/Choice';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { useCollectionsQuery } from '../../state/catalog';
import { usePageNavigation } from '../navigation';

const COLLECTIONS_OFFERED = 6;
const WORDS_OFFERED = 4;

/** @param {{ filters: import('./useFilters').Filters }} props */
export function NoMatches({ filters: { asked, isFiltered, set, clear } }) {
  const navigation = usePageNavigation();
  const collections = useCollectionsQuery().data?.items ?? [];
  const words = [...new Set(asked.query?.split(/\s+/))].filter((word) => word.length > 2);

  if (isFiltered) {
    return (
      <EmptyState icon="options-outline" title="No matches" text="Nothing meets all of these.">
        <Button label="Clear filters" onPress={clear} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title="No matches"
      text={`We found nothing for “${asked.query}”. Try fewer or other words.`}
    >
      <Row wrap justify="center" style={{ maxWidth: '100%' }}>
        {words.length > 1 &&
          words
            .slice(0, WORDS_OFFERED)
            .map((word) => (
              <Chip key={word} label={`Just “${word}”`} onPress={() => set({ query: word })} />
            ))}
        {collections.slice(0, COLLECTIONS_OFFERED).map(({ slug, title }) => (
          <Chip
            key={slug}
            role="link"
            label={title}
            onPress={() => navigation.navigate('Collection', { slug })}
          />
        ))}
      </Row>
      <Button label="Clear filters" onPress={() => set({ query: undefined })} />
      <Button
        kind="quiet"
        label="Ask us if we can get it"
        onPress={() => navigation.navigate('Contact', { subject: 'product' })}
      />
    </EmptyState>
  );
}
