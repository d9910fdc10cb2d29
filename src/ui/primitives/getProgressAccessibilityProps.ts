import type { ViewProps } from 'react-native';

/** Without `label` the indicator is decorative, because nearby text states the same value. */
export function getProgressAccessibilityProps(progress: number, label: string | undefined): ViewProps {
  if (label === undefined) {
    return {};
  }
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(progress * 100),
  };
}
