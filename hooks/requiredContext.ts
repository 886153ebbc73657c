import { createContext, useContext, type Provider } from 'react';

export function requiredContext<Value>(name: string): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`No ${name} was provided`);
    return value;
  }
  return [Context.Provider, useValue];
}
