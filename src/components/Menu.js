import { Icon } from './Icon';
import { Column } from './Layout';
import { CountBadge } from './Tag';
import { Text } from './Text';
import { radius, space, themedStyles, TOUCH_SIZE } from './theme';
import { Touchable } from './Touchable';

/**
 * @param {{
 *   label: string, items: { name: string, label: string, icon: string, count?: number }[], current?: string, onChoose: (name: string) => void,
 * }} props
 */
export function Menu({ label, items, current, onChoose }) {
  const styles = useStyles();
  return (
    <Column gap="none" role="navigation" aria-label={label}>
      {items.map((item) => {
        const isCurrent = item.name === current;
        return (
          <Touchable
            key={item.name}
            role="link"
            aria-current={isCurrent ? 'page' : undefined}
            onPress={() => onChoose(item.name)}
            style={[styles.item, isCurrent && styles.current]}
          >
            <Icon name={item.icon} size={20} color={isCurrent ? 'accent' : 'muted'} />
            <Text variant="label" color={isCurrent ? 'accent' : 'text'} style={{ flex: 1 }}>
              {item.label}
            </Text>
            <CountBadge count={item.count ?? 0} />
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles(({ tint }) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.m,
    borderRadius: radius.m,
  },
  current: { backgroundColor: tint('accent') },
}));
