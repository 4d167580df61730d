import { Fragment, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { fontFamilies } from '@/theme';

import { formatMinutes, splitMinutes } from './timerText';

const UNIT_SCALE = 0.38;
const THIN_SPACE = '\u2009';

interface DurationDisplayProps {
  minutes: number;
  fontSize: number;
}

/** Large digits with small units, such as "1 h 30 min". */
export function DurationDisplay({ minutes, fontSize }: DurationDisplayProps): ReactElement {
  const digitStyle = { fontSize, lineHeight: Math.round(fontSize * 1.15) };
  const unitStyle = {
    ...digitStyle,
    fontFamily: fontFamilies.medium,
    fontSize: Math.round(fontSize * UNIT_SCALE),
    letterSpacing: 0,
  };

  return (
    <AppText
      variant="display"
      align="center"
      accessibilityLabel={formatMinutes(minutes)}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={digitStyle}
    >
      {splitMinutes(minutes).map(({ value, unit }, index, parts) => (
        <Fragment key={unit}>
          {value}
          <AppText variant="display" color="textSecondary" style={unitStyle}>
            {index < parts.length - 1 ? `${THIN_SPACE}${unit} ` : THIN_SPACE + unit}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}
