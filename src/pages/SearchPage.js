import { useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../components/Button';
import { Column } from '../components/Layout';
import { pageContent } from '../components/Page';
import { SearchField } from '../components/SearchField';
import { space } from '../components/theme';
import { useRecentSearches } from '../state/recentSearches';
import { useSuggestionsQuery } from '../state/search';
import { NoProductsYet } from './browse/NoProductsYet';
import { ProductBrowser } from './browse/ProductBrowser';
import { useFilters } from './browse/useFilters';
import { QueryChips } from './search/QueryChips';
import { useSearchText } from './search/useSearchText';

export function SearchPage() {
  const { query = '' } = useFilters().asked;
  const { queries: recent, remember, clear } = useRecentSearches();
  const rememberQuery = useCallback(() => remember(query), [remember, query]);
  return (
    <View style={{ flex: 1 }}>
      <SearchBox query={query} recent={recent} onSearch={remember} onClearRecent={clear} />
      <ProductBrowser empty={<NoProductsYet />} onOpen={rememberQuery} />
    </View>
  );
}

/**
 * Apart from the page, so that a keystroke does not draw the grid again.
 * @param {{ query: string, recent: string[], onSearch: (query: string) => void, onClearRecent: () => void }} props
 */
function SearchBox({ query, recent, onSearch, onClearRecent }) {
  const { text, type, searchNow } = useSearchText(query);
  const [isTyping, setIsTyping] = useState(false);
  const wantsSuggestions = isTyping && query !== '';
  const { data: suggestions, isError } = useSuggestionsQuery(query, { skip: !wantsSuggestions });

  function search(/** @type {string} */ chosen) {
    Keyboard.dismiss();
    setIsTyping(false);
    searchNow(chosen);
    onSearch(chosen.trim());
  }

  return (
    <Column
      gap="s"
      style={{ ...pageContent('wide'), paddingTop: space.xs, paddingBottom: space.xs }}
    >
      <SearchField
        label="Search products"
        placeholder="Glitter, mica, 1/64, a SKU…"
        value={text}
        onChangeText={(typed) => {
          setIsTyping(true);
          type(typed);
        }}
        onSubmitEditing={() => search(text)}
        onClear={() => searchNow('')}
      />
      {wantsSuggestions && suggestions && !isError && (
        <QueryChips
          label="Suggestions"
          icon="search-outline"
          queries={suggestions.items}
          onChoose={search}
        />
      )}
      {query === '' && (
        <QueryChips label="Recent searches" icon="time-outline" queries={recent} onChoose={search}>
          <Button small kind="quiet" label="Clear recent" onPress={onClearRecent} />
        </QueryChips>
      )}
    </Column>
  );
}
