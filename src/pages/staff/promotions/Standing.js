/** @import { Promotion } from '../../../../server/rules/shapes/promotion.js' */
import { phaseOf } from '../../../../server/rules/promotions.js';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Confirm';
import { Row } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useChangePromotionMutation } from '../../../state/promotions';
import { useAttempt } from '../../../state/toast';

const PHASES = /** @type {const} */ ({
  scheduled: { label: 'Scheduled', tone: 'accent' },
  running: { label: 'Running', tone: 'good' },
  ended: { label: 'Ended', tone: 'muted' },
});

/** @param {{ promotion: Promotion }} props */
export function PhaseTag({ promotion }) {
  return <Tag {...PHASES[phaseOf(promotion, new Date().toISOString())]} />;
}

/** @param {Promotion} promotion */
export const usesOf = ({ code, uses, maxUses }) =>
  code ? `${uses}${maxUses ? ` of ${maxUses}` : ''} used` : '';

/**
 * Dates are whole days, so a code that has leaked, or a mistake, needs a way to stop at once.
 * @param {{ promotion: Promotion, onEnded: (ended: Promotion) => void }} props
 */
export function Standing({ promotion, onEnded }) {
  const [change, { isLoading }] = useChangePromotionMutation();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const phase = phaseOf(promotion, new Date().toISOString());

  async function end() {
    const text =
      'Shoppers can no longer see or use it. Orders that were placed keep their discount.';
    if (!(await confirm({ title: 'End this promotion?', text, yes: 'End it', isDangerous: true })))
      return;
    const now = Date.now();
    // The end must come after the start.
    const startsAt = new Date(Math.min(Date.parse(promotion.startsAt), now - 1)).toISOString();
    const times = { startsAt, endsAt: new Date(now).toISOString() };
    const ended = await attempt(change({ id: promotion.id, ...times }).unwrap(), 'Promotion ended');
    if (ended) onEnded(ended);
  }

  return (
    <Row>
      <PhaseTag promotion={promotion} />
      <Text variant="small" color="muted" style={{ flex: 1 }}>
        {usesOf(promotion)}
      </Text>
      {phase !== 'ended' && (
        <Button kind="quiet" small label="End now" busy={isLoading} onPress={end} />
      )}
    </Row>
  );
}
