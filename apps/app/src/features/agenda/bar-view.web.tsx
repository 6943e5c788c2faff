import { router } from 'expo-router';
import type { MouseEvent, ReactNode } from 'react';
import { useTheme } from '../../ui/theme';
import type { BarViewProps } from './bar-view-props';
import classNames from './bar-view.module.css';

function followLink(event: MouseEvent<HTMLAnchorElement>): void {
  if (event.metaKey || event.ctrlKey) return;
  event.preventDefault();
  router.navigate(event.currentTarget.pathname);
}

/** A month has up to 120 bars, and each would be ten components of react-native-web. */
export function BarView({ bar, tone, frame, link, icon, time }: BarViewProps): ReactNode {
  const { tones, fontSizes } = useTheme();
  return (
    <a
      {...link}
      aria-hidden={!link}
      onClick={followLink}
      data-testid="appointment-bar"
      data-continues-before={bar.continuesBefore}
      data-continues-after={bar.continuesAfter}
      className={classNames.bar}
      style={{
        top: frame.top,
        height: frame.height,
        insetInline: `${frame.start} ${frame.end}`,
        color: tones[tone].text,
        backgroundColor: tones[tone].background,
        fontSize: link && fontSizes.caption,
      }}
    >
      {icon}
      {time && <time dir="auto">{time}</time>}
      <bdi>{bar.appointment.title}</bdi>
    </a>
  );
}
