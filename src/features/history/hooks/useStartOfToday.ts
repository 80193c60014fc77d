import {useFocusEffect} from '@react-navigation/native';
import {startOfDay} from 'date-fns/startOfDay';
import {useCallback, useState} from 'react';

const CHECK_INTERVAL_MS = 5000;

function getStartOfToday(): number {
  return startOfDay(Date.now()).getTime();
}

/** Changes at local midnight, so that "today" becomes "yesterday" on an open screen. */
export function useStartOfToday(): number {
  const [today, setToday] = useState(getStartOfToday);
  useFocusEffect(
    useCallback(() => {
      setToday(getStartOfToday());
      const timer = setInterval(
        () => setToday(getStartOfToday()),
        CHECK_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }, []),
  );
  return today;
}
