import { usePathname } from 'expo-router';
import { useEffect, useRef, useState, type Ref } from 'react';

const FOCUS_KEEPING_SELECTOR = 'input, textarea, select, [role=dialog]';
const SELECTED_TAB_SELECTOR = '[role=tab][aria-selected=true]';

export function useHeadingFocus(): Ref<HTMLElement> {
  const headingRef = useRef<HTMLElement>(null);
  const pathname = usePathname();
  // A tab replaces the whole screen, including the tab that has the focus.
  const [isOpenedByTab] = useState(() => document.activeElement?.role === 'tab');

  useEffect(() => {
    const heading = headingRef.current;
    if (!heading || document.activeElement?.closest(FOCUS_KEEPING_SELECTOR)) return;
    heading.tabIndex = -1;
    const target = isOpenedByTab
      ? document.querySelector<HTMLElement>(SELECTED_TAB_SELECTOR)
      : heading;
    target?.focus({ preventScroll: true });
  }, [pathname, isOpenedByTab]);

  return headingRef;
}
