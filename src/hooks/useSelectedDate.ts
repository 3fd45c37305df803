import { useState } from 'react';
import { useToday } from './useNow';

interface SelectedDate {
  date: string;
  today: string;
  selectDate(date: string): void;
}

/** Holds a date that starts as today and returns to today at each midnight. */
export function useSelectedDate(): SelectedDate {
  const today = useToday();
  const [selection, setSelection] = useState({ date: today, madeOn: today });
  return {
    date: selection.madeOn === today ? selection.date : today,
    today,
    selectDate: date => setSelection({ date, madeOn: today }),
  };
}
