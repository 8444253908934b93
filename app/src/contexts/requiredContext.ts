import { createContext, use, type Context } from 'react';

/** A context, and a hook for it that fails loudly outside its provider. */
export function requiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`There is no ${name} here.`);
    return value;
  }
  return [context, useValue];
}
