import {createContext, useContext, type Provider} from 'react';

/** A provider and its hook, which throws outside that provider. */
export function createRequiredContext<Value>(
  name: string,
): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);

  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${name} is used outside its provider`);
    }
    return value;
  }

  return [Context.Provider, useValue];
}
