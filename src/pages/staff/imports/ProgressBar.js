import { View } from 'react-native';
import { withCommas } from '../../../../server/rules/wording.js';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { radius, themedStyles } from '../../../components/theme';

/** @param {{ things: string, done: number, total: number }} props */
export function ProgressBar({ things, done, total }) {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, Math.round((100 * done) / total)) : 0;
  return (
    <Column gap="s" style={styles.frame}>
      <View
        role="progressbar"
        aria-label={`Progress through the ${things}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text variant="small" color="muted">
        {`${withCommas(done)} of ${withCommas(total)} ${things}`}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { width: '100%', maxWidth: 420 },
  track: { borderRadius: radius.round, backgroundColor: colors.stitch },
  fill: { height: 10, minWidth: 10, borderRadius: radius.round, backgroundColor: colors.accent },
}));
