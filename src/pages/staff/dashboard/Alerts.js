/** @import { Dashboard } from '../../../../server/rules/shapes/fulfilment.js' */
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { formatAge } from '../../../components/dates';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useDismissAlertMutation } from '../../../state/reports';
import { useAttempt } from '../../../state/toast';
import { useOpenPath } from '../../navigation';

const SHOWN_AT_FIRST = 3;

/** @param {Pick<Dashboard, 'alerts'>} props */
export function Alerts({ alerts }) {
  const [dismiss] = useDismissAlertMutation();
  const attempt = useAttempt();
  const openPath = useOpenPath();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? alerts : alerts.slice(0, SHOWN_AT_FIRST);
  if (alerts.length === 0) return null;
  return (
    <Column gap="s">
      {shown.map(({ id, text, link, createdAt }) => (
        <Callout key={id} tone="warn" text={text}>
          <Row gap="l" wrap>
            <Text variant="small" color="muted">
              {formatAge(createdAt)}
            </Text>
            {link ? (
              <Button kind="quiet" small label="Open" onPress={() => openPath(link)} />
            ) : null}
            <Button kind="quiet" small label="Dismiss" onPress={() => attempt(dismiss(id))} />
          </Row>
        </Callout>
      ))}
      {shown.length < alerts.length && (
        <Button
          kind="quiet"
          small
          label={`Show all ${alerts.length} alerts`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Column>
  );
}
