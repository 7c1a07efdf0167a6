import { daysIn, isWithin, spanAround, type Span } from '@capazo/core/analytics';
import { addDays, type Day } from '@capazo/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Inline, Stack, Text } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import { capitalize, noonOf } from '@/locales/format';

const DAY_SIZE = 32;
/** Seven columns leave no room for larger type; the calendar's label says it all in words. */
const LARGEST_TYPE = 1.3;

const DAYS_IN_WEEK = 7;

const dateOf = (day: Day) => noonOf(day).getDate();

function weeksOf(month: Span): Day[][] {
  const { from } = spanAround('week', month.from);
  const length = Math.ceil(daysIn({ from, to: month.to }) / DAYS_IN_WEEK);
  return Array.from({ length }, (_, week) =>
    Array.from({ length: DAYS_IN_WEEK }, (_, day) => addDays(from, week * DAYS_IN_WEEK + day)),
  );
}

interface DaysProps {
  activeDays: readonly Day[];
  today: Day;
}

/** An active day is a coral disc, and a band joins it to its active neighbours. */
function DayCell({ day, activeDays, today }: DaysProps & { day: Day }) {
  const styles = useStyles();
  const isActive = activeDays.includes(day);
  const joins = (step: number) => isActive && activeDays.includes(addDays(day, step));
  const quietInk = day > today ? 'muted' : 'heading';
  return (
    <>
      {joins(-1) && <View style={[styles.band, styles.before]} />}
      {joins(1) && <View style={[styles.band, styles.after]} />}
      <View style={[styles.day, day === today && styles.today, isActive && styles.active]}>
        <Text
          figures
          variant="small"
          weight={isActive || day === today ? 'bold' : 'medium'}
          color={isActive ? 'onBrand' : quietInk}
          maxFontSizeMultiplier={LARGEST_TYPE}
        >
          {dateOf(day)}
        </Text>
      </View>
    </>
  );
}

export function StreakCalendar({ activeDays, today }: DaysProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const [turnedTo, turnTo] = useState<Day>();
  const { from, to } = spanAround('month', turnedTo ?? today);
  const weeks = weeksOf({ from, to });
  const isInMonth = (day: Day) => isWithin(day, { from, to });
  const shown = activeDays.filter(isInMonth);
  const month = format.day(from, 'month');
  const summary = t(`achievements.streak.${shown.length > 0 ? 'activeDays' : 'noActiveDays'}`, {
    month,
    days: shown.map(dateOf).join(', '),
  });

  return (
    <View>
      <Inline gap="xxs" style={styles.header}>
        <Stack grow>
          <Text variant="strong">{capitalize(month)}</Text>
        </Stack>
        <IconButton
          plain
          icon="chevron-left"
          label={t('achievements.streak.earlier')}
          disabled={from <= (activeDays[0] ?? today)}
          onPress={() => turnTo(addDays(from, -1))}
        />
        <IconButton
          plain
          icon="chevron-right"
          label={t('achievements.streak.later')}
          disabled={to >= today}
          onPress={() => turnTo(addDays(to, 1))}
        />
      </Inline>
      <Stack accessible role="img" aria-label={summary} gap="xs">
        <View style={styles.week}>
          {weeks[0]?.map((day) => (
            <View key={day} style={styles.cell}>
              <Text variant="caption" maxFontSizeMultiplier={LARGEST_TYPE}>
                {capitalize(format.day(day, 'weekdayShort'))}
              </Text>
            </View>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((day) => (
              <View key={day} style={styles.cell}>
                {isInMonth(day) && (
                  <DayCell
                    day={day}
                    activeDays={shown.filter((active) => week.includes(active))}
                    today={today}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </Stack>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: { marginTop: -space.sm, marginRight: -space.sm },
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  band: {
    position: 'absolute',
    width: '50%',
    height: DAY_SIZE,
    backgroundColor: colors.accentTint,
  },
  before: { left: 0 },
  after: { right: 0 },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { borderWidth: 2, borderColor: colors.accentFill },
  active: { backgroundColor: colors.accentFill },
}));
