/** @import { User } from '../../../server/rules/shapes/account.js' */
import { View } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { radius, space, themedStyles } from '../../components/theme';

/** @param {{ user: User }} props */
export function Greeting({ user: { displayName, email, isStaff } }) {
  const styles = useStyles();
  return (
    <Row gap="l">
      <View style={styles.patch} aria-hidden>
        <View style={styles.stitching}>
          <Text variant="title" role="none" color="onAccent" maxFontSizeMultiplier={1.3}>
            {[...displayName][0]?.toUpperCase()}
          </Text>
        </View>
      </View>
      <Column gap="none" fill>
        <Text variant="heading">{displayName}</Text>
        <Text variant="small" color="muted">
          {email}
        </Text>
      </Column>
      {isStaff && <Tag label="Staff" tone="accent" />}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  patch: { padding: space.xs, borderRadius: radius.round, backgroundColor: colors.accent },
  stitching: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.onAccent,
  },
}));
