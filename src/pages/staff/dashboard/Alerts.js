/** @import { Dashboard } from '../../../../server/rules/shapes/fulfilment.js' */
import { useState } from 'react';
import { Button, IconButton } from '../../../components/Button';
import { formatAge } from '../../../components/dates';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { radius, space, themedStyles } from '../../../components/theme';
import { useDismissAlertMutation } from '../../../state/reports';
import { useAttempt } from '../../../state/toast';
import { useOpenPath } from '../../navigation';

const SHOWN_AT_FIRST = 3;

/** @param {Pick<Dashboard, 'alerts'>} props */
export function Alerts({ alerts }) {
  const styles = useStyles();
  const [dismiss] = useDismissAlertMutation();
  const attempt = useAttempt();
  const openPath = useOpenPath();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? alerts : alerts.slice(0, SHOWN_AT_FIRST);
  if (alerts.length === 0) return null;
  return (
    <Column gap="s">
      {shown.map(({ id, text, link, createdAt }) => (
        <Row key={id} gap="none" role="status" style={styles.alert}>
          <Icon name="warning-outline" size={20} color="warn" />
          <Row wrap fill style={styles.words}>
            <Text variant="small" style={{ flexShrink: 1 }}>
              {text}
            </Text>
            <Text variant="small" color="muted">
              {formatAge(createdAt)}
            </Text>
          </Row>
          {link ? <Button kind="quiet" small label="Open" onPress={() => openPath(link)} /> : null}
          <IconButton
            icon="close"
            size={18}
            color="muted"
            label={`Dismiss: ${text}`}
            onPress={() => attempt(dismiss(id))}
          />
        </Row>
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

const useStyles = themedStyles(({ tint }) => ({
  alert: { paddingLeft: space.m, borderRadius: radius.m, backgroundColor: tint('warn') },
  words: { rowGap: 0, padding: space.s },
}));
