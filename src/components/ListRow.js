import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { space } from './theme';
import { Touchable } from './Touchable';

/**
 * A row of a list or menu. With `onPress` it leads somewhere, so `before` and `after`
 * must not hold controls.
 * @param {{
 *   title: string, detail?: string, icon?: string, before?: React.ReactNode, after?: React.ReactNode,
 *   isPlain?: boolean, href?: string, onPress?: () => void,
 * }} props `isPlain` suits a title that is a sentence.
 */
export function ListRow({ title, detail, icon, before, after, isPlain, href, onPress }) {
  const row = (
    <Row gap="m" style={styles.row}>
      {icon ? <Icon name={icon} color="accent" /> : before}
      <Column gap="none" fill>
        <Text variant={isPlain ? 'body' : 'strong'}>{title}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {after}
      {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
    </Row>
  );
  return onPress ? (
    <Touchable role="link" href={href} onPress={onPress}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({ row: { minHeight: 56, paddingVertical: space.m } });
