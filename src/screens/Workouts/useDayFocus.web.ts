import {type KeyboardEvent, useCallback, useRef, useState} from 'react';
import {shiftDay} from '../../../domain/format/dates';
import {isDayInSpan, spanAround} from '../../../domain/history';
import type {History} from './useHistory';

/** The keys of the WAI-ARIA date grid. Returns undefined for any other key. */
function getTargetDay(day: string, event: KeyboardEvent): string | undefined {
  if (event.altKey || event.ctrlKey || event.metaKey) {
    return undefined;
  }
  const pageUnit = event.shiftKey ? 'year' : 'month';
  const week = spanAround(day, 'isoWeek');
  const daysByKey: Record<string, string> = {
    ArrowLeft: shiftDay(day, -1),
    ArrowRight: shiftDay(day, 1),
    ArrowUp: shiftDay(day, -1, 'week'),
    ArrowDown: shiftDay(day, 1, 'week'),
    Home: week.from,
    End: week.to,
    PageUp: shiftDay(day, -1, pageUnit),
    PageDown: shiftDay(day, 1, pageUnit),
  };
  return daysByKey[event.key];
}

/** A roving tabindex over the days in `span`. Returns a function that gives the props of a day. */
export function useDayFocus(
  {pageDay, pageTurned}: History,
  span: {from: string; to: string},
): (day: string) => object {
  const [focusedDay, setFocusedDay] = useState(pageDay);
  // A key's target may mount only after the page has turned, so its ref moves the focus.
  const pendingDay = useRef<string | null>(null);

  return useCallback(
    day => {
      const tabStopDay = isDayInSpan(focusedDay, span) ? focusedDay : pageDay;
      return {
        tabIndex: day === tabStopDay ? 0 : -1,
        ref(element: HTMLElement | null) {
          if (element && day === pendingDay.current) {
            pendingDay.current = null;
            element.focus();
          }
        },
        onFocus: () => setFocusedDay(day),
        // `onKeyDown` would override Touchable's handler for the space bar.
        onKeyDownCapture(event: KeyboardEvent) {
          const targetDay = getTargetDay(day, event);
          if (!targetDay) {
            return;
          }
          event.preventDefault();
          if (targetDay !== day) {
            pendingDay.current = targetDay;
            setFocusedDay(targetDay);
          }
          if (!isDayInSpan(targetDay, span)) {
            pageTurned(targetDay);
          }
        },
      };
    },
    [focusedDay, pageDay, pageTurned, span],
  );
}
