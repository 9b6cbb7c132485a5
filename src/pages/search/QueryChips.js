import { View } from 'react-native';
import { Chip } from '../../components/Choice';
import { Icon } from '../../components/Icon';
import { Shelf } from '../../components/Shelf';

/**
 * Searches that are one tap away.
 * @param {{
 *   label: string, icon: string, queries: string[], onChoose: (query: string) => void, children?: React.ReactNode,
 * }} props
 */
export function QueryChips({ label, icon, queries, onChoose, children }) {
  if (queries.length === 0) return null;
  return (
    <View role="group" aria-label={label}>
      <Shelf gap="s">
        {queries.map((query) => (
          <Chip
            key={query}
            label={query}
            before={<Icon name={icon} size={16} color="muted" />}
            onPress={() => onChoose(query)}
            style={{ borderStyle: 'dashed', backgroundColor: 'transparent' }}
          />
        ))}
        {children}
      </Shelf>
    </View>
  );
}
