import moment from 'moment';
import { useState } from 'react';
import { IconButton } from './Button';
import { Field } from './Field';
import { Column, Row } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { radius, themedStyles, TOUCH_SIZE } from './theme';
import { Touchable } from './Touchable';

export const DAY_FORMAT = 'YYYY-MM-DD';
const WEEK = [0, 1, 2, 3, 4, 5, 6];
/** Every month is drawn with six, so that the arrows stay under the finger. */
const WEEKS = [0, 1, 2, 3, 4, 5];

/**
 * A day as YYYY-MM-DD, typed or picked from a calendar.
 * @param {{ label: string, value: string, onChangeText: (day: string) => void, hint?: string, error?: string, fill?: boolean }} props
 */
export function DateField(props) {
  const { label, value, onChangeText } = props;
  const [isOpen, setIsOpen] = useState(false);

  function choose(/** @type {string} */ day) {
    setIsOpen(false);
    onChangeText(day);
  }

  return (
    <>
      <Field
        {...props}
        placeholder={DAY_FORMAT}
        keyboardType="numbers-and-punctuation"
        autoComplete="off"
        after={
          <IconButton
            icon="calendar-outline"
            label={`${label}: open the calendar`}
            onPress={() => setIsOpen(true)}
          />
        }
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Calendar chosen={value} onChoose={choose} />
      </Sheet>
    </>
  );
}

/** @param {{ chosen: string, onChoose: (day: string) => void }} props */
function Calendar({ chosen, onChoose }) {
  const styles = useStyles();
  const [month, setMonth] = useState(() => {
    const day = moment(chosen, DAY_FORMAT, true);
    return (day.isValid() ? day : moment()).startOf('month');
  });
  const turn = (/** @type {number} */ months) => () => setMonth(month.clone().add(months, 'month'));

  return (
    <Column gap="none">
      <Row justify="space-between">
        <IconButton icon="chevron-back" label="Previous month" onPress={turn(-1)} />
        <Text variant="strong" aria-live="polite">
          {month.format('MMMM YYYY')}
        </Text>
        <IconButton icon="chevron-forward" label="Next month" onPress={turn(1)} />
      </Row>
      <Row gap="none" aria-hidden>
        {moment.weekdaysMin().map((name) => (
          <Column key={name} style={styles.day}>
            <Text variant="caption" color="muted">
              {name}
            </Text>
          </Column>
        ))}
      </Row>
      {WEEKS.map((week) => (
        <Row key={week} gap="none">
          {WEEK.map((weekday) => {
            const day = month.clone().day(week * WEEK.length + weekday);
            const text = day.format(DAY_FORMAT);
            const ink = day.isSame(month, 'month') ? 'text' : 'muted';
            return (
              <Touchable
                key={text}
                aria-label={day.format('LL')}
                onPress={() => onChoose(text)}
                style={[
                  styles.day,
                  day.isSame(moment(), 'day') && styles.today,
                  text === chosen && styles.chosen,
                ]}
              >
                <Text color={text === chosen ? 'onAccent' : ink}>{day.date()}</Text>
              </Touchable>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(({ colors, tint }) => ({
  day: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.m,
  },
  today: { backgroundColor: tint('accent') },
  chosen: { backgroundColor: colors.accent },
}));
