// A context with no default, and the hook that reads it.
import { createContext, use } from 'react';

export function requiredContext<Value>(what: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`Nothing above this component provides ${what}`);
    return value;
  }
  return [Context, useValue] as const;
}
