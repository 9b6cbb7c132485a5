/** @import { Dashboard } from '../../../../server/rules/shapes/fulfilment.js' */
import { withCommas } from '../../../../server/rules/wording.js';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { radius, space, themedStyles } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { usePageNavigation } from '../../navigation';

/**
 * Those marked `isRare` appear only when there is something to do.
 * @type {{
 *   name: 'toPack' | 'onHold' | 'openThreads' | 'reportedReviews' | 'failedJobs',
 *   label: string, icon: string, page: string, params?: Record<string, string>, isRare?: boolean,
 * }[]}
 */
// prettier-ignore
const TASKS = [
  { name: 'toPack', label: 'Orders to pack', icon: 'cube-outline', page: 'OrderBoard' },
  { name: 'openThreads', label: 'Open messages', icon: 'chatbubbles-outline', page: 'Inbox' },
  { name: 'reportedReviews', label: 'Reported reviews', icon: 'flag-outline', page: 'Moderation', params: { queue: 'reported' } },
  { name: 'onHold', label: 'Orders on hold', icon: 'pause-circle-outline', page: 'OrderBoard', params: { tab: 'on_hold' }, isRare: true },
  { name: 'failedJobs', label: 'Failed jobs', icon: 'construct-outline', page: 'FailedJobs', isRare: true },
];

/** @param {{ today: Dashboard }} props */
export function Tasks({ today }) {
  const styles = useStyles();
  const navigation = usePageNavigation();
  const shown = TASKS.filter(({ name, isRare }) => !isRare || today[name] > 0);
  return (
    <Row wrap align="stretch">
      {shown.map(({ name, label, icon, page, params }) => {
        const count = today[name];
        const color = count > 0 ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="link"
            onPress={() => navigation.navigate(page, params)}
            style={[
              styles.task,
              { flexBasis: shown.length === 3 ? 96 : 140 },
              count > 0 && styles.waiting,
            ]}
          >
            <Row justify="space-between">
              <Text variant="title" role="none" color={color}>
                {withCommas(count)}
              </Text>
              <Icon name={icon} color={color} />
            </Row>
            <Text variant="label">{label}</Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, tint }) => ({
  task: {
    flexGrow: 1,
    gap: space.xs,
    padding: space.m,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colors.stitch,
    backgroundColor: colors.surface,
  },
  waiting: { borderColor: colors.accent, borderStyle: 'dashed', backgroundColor: tint('accent') },
}));
