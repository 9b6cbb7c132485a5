import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Card, Row } from '../../components/Layout';
import { countText, Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useUnreadCount } from '../../state/notices';
import { useUnreadThreadCount } from '../../state/threads';
import { usePageNavigation } from '../navigation';

/** The pages that a shopper comes to Account for. */
export function Shortcuts() {
  return (
    <Row gap="m" align="stretch" wrap>
      <Shortcut page="Orders" title="Orders" icon="cube-outline" />
      <Shortcut page="Stash" title="My stash" icon="color-palette-outline" />
      <Shortcut
        page="Threads"
        title="Messages"
        icon="chatbubbles-outline"
        unread={useUnreadThreadCount()}
      />
      <Shortcut
        page="Notices"
        title="Notices"
        icon="notifications-outline"
        unread={useUnreadCount()}
      />
    </Row>
  );
}

/** @param {{ page: string, title: string, icon: string, unread?: number }} props */
function Shortcut({ page, title, icon, unread = 0 }) {
  const navigation = usePageNavigation();
  return (
    <Touchable role="link" onPress={() => navigation.navigate(page)} style={styles.half}>
      <Card gap="s" style={styles.card}>
        <Icon name={icon} size={26} color="accent" />
        <Text variant="strong">{title}</Text>
        {unread > 0 && (
          <Row style={styles.corner}>
            <Tag label={`${countText(unread)} new`} tone="accent" />
          </Row>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1 },
  corner: { position: 'absolute', top: space.l, right: space.m },
});
