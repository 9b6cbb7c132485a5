import { View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Layout';
import { CountBadge, countText } from './Tag';
import { Text } from './Text';
import { pageWidths, radius, space, themedStyles, TOUCH_SIZE } from './theme';
import { Touchable } from './Touchable';

/** @typedef {{ label: string, icon: string, count: number, isCurrent: boolean, onPress: () => void }} Tab */

/**
 * Under the thumb on a phone. In a wide window it is the top bar, with the store's name.
 * @param {{ tabs: Tab[], isWide: boolean, storeName: string, bottomInset: number }} props
 */
export function TabBar({ tabs, isWide, storeName, bottomInset }) {
  const styles = useStyles();
  const buttons = (
    <Row gap={isWide ? 'xs' : 'none'} role="tablist">
      {tabs.map((tab) => (
        <TabButton key={tab.label} {...tab} isWide={isWide} />
      ))}
    </Row>
  );
  if (!isWide)
    return (
      <View role="navigation" style={[styles.bottomBar, { paddingBottom: bottomInset }]}>
        {buttons}
      </View>
    );
  return (
    <View role="navigation" style={styles.topBar}>
      <Row justify="space-between" style={styles.topContent}>
        <Touchable href="/" onPress={tabs[0].onPress} style={styles.name}>
          <Text variant="title" role="none" color="accent" numberOfLines={1}>
            {storeName}
          </Text>
        </Touchable>
        {buttons}
      </Row>
    </View>
  );
}

/** @param {Tab & { isWide: boolean }} props */
function TabButton({ label, icon, count, isCurrent, onPress, isWide }) {
  const styles = useStyles();
  const color = isCurrent ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      aria-label={count > 0 ? `${label}, ${countText(count)}` : label}
      onPress={onPress}
      style={isWide ? [styles.wideTab, isCurrent && styles.current] : styles.tab}
    >
      <Icon name={icon} size={isWide ? 20 : 24} color={color} />
      <Text
        variant={isWide ? 'label' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {/* The space keeps the count from reading as part of the word. */}
        {count > 0 ? `${label} ` : label}
      </Text>
      {count > 0 && (
        <View style={!isWide && styles.badge}>
          <CountBadge count={count} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tint }) => ({
  bottomBar: { borderTopWidth: 1, borderColor: colors.stitch, backgroundColor: colors.surface },
  topBar: { borderBottomWidth: 1, borderColor: colors.stitch, backgroundColor: colors.surface },
  topContent: {
    width: '100%',
    maxWidth: pageWidths.wide,
    alignSelf: 'center',
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  name: { flexShrink: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.s },
  wideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.m,
    borderRadius: radius.m,
  },
  current: { backgroundColor: tint('accent') },
  badge: { position: 'absolute', top: space.xs, left: '50%', marginLeft: space.xs },
}));
