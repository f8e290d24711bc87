import { useFocusEffect } from '@react-navigation/native';
import { useCalendars } from 'expo-localization';
import { useCallback, useMemo, useState } from 'react';

import { getLocalDayNumber } from '../../domain/history';
import { useAppStateEffect } from '../../hooks/useAppStateEffect';

const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];
const MAX_DAYS_WITHOUT_YEAR = 300;

function useTodayNumber() {
  const [todayNumber, setTodayNumber] = useState(() => getLocalDayNumber(new Date()));
  const refreshToday = useCallback(() => setTodayNumber(getLocalDayNumber(new Date())), []);
  useFocusEffect(refreshToday);
  useAppStateEffect('active', refreshToday);
  return todayNumber;
}

/** Returns `formatDay` and `formatTime`, which format ISO timestamps as the device does. */
export function useDateFormatters() {
  const todayNumber = useTodayNumber();
  // Intl knows the locale's default clock, but not the system's 24-hour setting.
  const [{ uses24hourClock }] = useCalendars();

  return useMemo(() => {
    const createFormat = (options) => new Intl.DateTimeFormat(undefined, options);
    const recentDayFormat = createFormat({ weekday: 'long', month: 'long', day: 'numeric' });
    const distantDayFormat = createFormat({ year: 'numeric', month: 'long', day: 'numeric' });
    const timeFormat = createFormat({
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: uses24hourClock ? 'h23' : 'h12',
    });
    return {
      formatTime: (timestamp) => timeFormat.format(new Date(timestamp)),
      formatDay(timestamp) {
        const date = new Date(timestamp);
        const ageDays = todayNumber - getLocalDayNumber(date);
        const dayFormat = ageDays > MAX_DAYS_WITHOUT_YEAR ? distantDayFormat : recentDayFormat;
        return RELATIVE_DAY_NAMES[ageDays] ?? dayFormat.format(date);
      },
    };
  }, [todayNumber, uses24hourClock]);
}
