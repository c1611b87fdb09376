import { I18nManager } from 'react-native';

import { reloadAppAsync } from 'expo';

import { createLayoutDirection } from './layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

beforeEach(() => jest.clearAllMocks());

test.each([true, false])('isRtl %s overrides the system language and reloads once', async isRtl => {
  await createLayoutDirection().reloadWithDirection(isRtl);

  expect(allowRtl).toHaveBeenCalledWith(isRtl);
  expect(forceRtl).toHaveBeenCalledWith(isRtl);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
