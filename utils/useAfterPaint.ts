import { startTransition, useEffect, useState } from 'react';

/** Gives `value` a frame late, so that what the user is waiting for is painted before the rest. */
export function useAfterPaint<Value>(value: Value, atFirst: Value): Value {
  const [painted, setPainted] = useState(atFirst);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(value)));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return painted;
}
