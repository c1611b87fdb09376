import { useEffect, useRef, useState } from 'react';

export interface TransientItem<Value> {
  key: number;
  value: Value;
}

/** A list whose items leave after `lifetimeMs`. While it holds `maxCount`, new items are dropped. */
export function useTransientItems<Value>(
  lifetimeMs: number,
  maxCount: number,
): [TransientItem<Value>[], (value: Value) => void] {
  const [items, setItems] = useState<TransientItem<Value>[]>([]);
  const timers = useRef(new Set<ReturnType<typeof setTimeout>>());
  const nextKey = useRef(0);

  useEffect(() => {
    const activeTimers = timers.current;
    return () => activeTimers.forEach(clearTimeout);
  }, []);

  function addItem(value: Value): void {
    if (timers.current.size >= maxCount) return;
    const item = { key: nextKey.current++, value };
    const timer = setTimeout(() => {
      timers.current.delete(timer);
      setItems(current => current.filter(other => other !== item));
    }, lifetimeMs);
    timers.current.add(timer);
    setItems(current => [...current, item]);
  }
  return [items, addItem];
}
