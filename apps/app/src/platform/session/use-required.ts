import { type Context, useContext } from 'react';

export function useRequired<Value>(context: Context<Value | undefined>): Value {
  const value = useContext(context);
  if (value === undefined) throw new Error('A hook was used outside its provider');
  return value;
}
