/** @import { SalesTrend } from '../../../../server/rules/shapes/fulfilment.js' */
import maxBy from 'lodash/maxBy';
import moment from 'moment';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { formatCents } from '../../../../server/rules/money.js';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme';

const HEIGHT = 160;
/** A day with no sales still leaves a mark on the baseline. */
const MIN_BAR = 2;
const MIN_SCALE_CENTS = 1000;

/** The round amount at the top of the chart. @param {number} cents */
function scaleFor(cents) {
  const needed = Math.max(cents, MIN_SCALE_CENTS);
  const step = 2 * 10 ** (Math.floor(Math.log10(needed)) - 1);
  return Math.ceil(needed / step) * step;
}

const wholeDollars = (/** @type {number} */ cents) => formatCents(cents).replace(/\.00$/, '');
const shortDay = (/** @type {string} */ day) => moment(day).format('MMM D');

/** @type {(best: SalesTrend['days'][number], today: SalesTrend['days'][number]) => string} */
function describe(best, today) {
  if (best.netTotalCents === 0) return 'No sales in these days yet.';
  const soFar = `${formatCents(today.netTotalCents)} so far`;
  if (best === today) return `Today is the best day, with ${soFar}.`;
  return `The best day was ${shortDay(best.day)}, with ${formatCents(best.netTotalCents)}. Today has ${soFar}.`;
}

/** A bar for each day. @param {Pick<SalesTrend, 'days'>} props */
export function SalesChart({ days }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const today = days[days.length - 1];
  const best = maxBy(days, 'netTotalCents') ?? today;
  const scale = scaleFor(best.netTotalCents);
  const slot = width / days.length;
  const barWidth = Math.min(slot * 0.7, 40);
  const summary = describe(best, today);

  return (
    <Column gap="s">
      <Row role="img" aria-label={`Bar chart of sales by day. ${summary}`} align="flex-start">
        <Column justify="space-between" align="flex-end" style={{ minHeight: HEIGHT + 16 }}>
          {[scale, scale / 2, 0].map((cents) => (
            <Text key={cents} variant="caption" color="muted">
              {wholeDollars(cents)}
            </Text>
          ))}
        </Column>
        <Column gap="xs" fill>
          <View
            style={{ height: HEIGHT, marginTop: 8 }}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          >
            <Svg width={width} height={HEIGHT}>
              {[1, HEIGHT / 2].map((y) => (
                <Line
                  key={y}
                  x1={0}
                  x2={width}
                  y1={y}
                  y2={y}
                  stroke={colors.stitch}
                  strokeDasharray="5 4"
                />
              ))}
              {days.map(({ day, netTotalCents }, position) => {
                const height = Math.max(MIN_BAR, (netTotalCents / scale) * HEIGHT);
                return (
                  <Rect
                    key={day}
                    x={slot * position + (slot - barWidth) / 2}
                    y={HEIGHT - height}
                    width={barWidth}
                    height={height}
                    rx={Math.min(4, barWidth / 2)}
                    fill={netTotalCents > 0 ? colors.accent : colors.stitch}
                  />
                );
              })}
            </Svg>
          </View>
          <Row justify="space-between">
            {[shortDay(days[0].day), 'Today'].map((label) => (
              <Text key={label} variant="caption" color="muted">
                {label}
              </Text>
            ))}
          </Row>
        </Column>
      </Row>
      <Text variant="small" color="muted" aria-hidden>
        {summary}
      </Text>
    </Column>
  );
}
