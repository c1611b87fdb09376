import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { mutate } from 'swr';
import useSWRImmutable from 'swr/immutable';

import { getAccountStoragePrefix, useAccount } from '../../store';

/** A JSON value that this device keeps for each account. */
export interface LocalValue<Value> {
  read(userId: string): Promise<Value>;
  /** Updates run one at a time, so none is lost. Returning the same value writes nothing. */
  update(userId: string, change: (value: Value) => Value): Promise<Value>;
  /** The signed-in account's value, or undefined until it is read. */
  useValue(): Value | undefined;
}

interface LocalStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export function defineLocalValue<Value>(
  getStorage: () => LocalStorage,
  getKey: (userId: string) => string,
  initialValue: Value,
): LocalValue<Value> {
  const runInOrder = pLimit(1);

  async function readValue(userId: string): Promise<Value> {
    const json = await getStorage().getItem(getKey(userId));
    return json === null ? initialValue : JSON.parse(json);
  }

  return {
    read: userId => runInOrder(() => readValue(userId)),
    update: (userId, change) =>
      runInOrder(async () => {
        const previousValue = await readValue(userId);
        const value = change(previousValue);
        if (value === previousValue) return value;
        await getStorage().setItem(getKey(userId), JSON.stringify(value));
        await mutate(getKey(userId), value, { revalidate: false });
        return value;
      }),
    useValue() {
      const { id: userId } = useAccount();
      // swr repeats a failed read, such as one of the secure store while the phone is locked.
      return useSWRImmutable(getKey(userId), () => readValue(userId)).data;
    },
  };
}

/** A `LocalValue` in AsyncStorage, which a confirmed sign-out removes. Not for secrets. */
export function defineAccountValue<Value>(name: string, initialValue: Value): LocalValue<Value> {
  return defineLocalValue(
    () => AsyncStorage,
    userId => getAccountStoragePrefix(userId) + name,
    initialValue,
  );
}
