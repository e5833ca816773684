import { useEffect, useState, type ReactNode } from 'react';

import { scheduleAfterFrame } from '@/lib/scheduleAfterFrame';

/** Renders once the screen has been drawn, so that the screen does not wait for what `render` loads. */
export function AfterFirstFrame({ render }: { render: () => ReactNode }) {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => scheduleAfterFrame(() => setIsDrawn(true)), []);
  return isDrawn ? render() : null;
}
