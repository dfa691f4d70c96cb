import { I18nManager } from 'react-native';
import { APP_LANGUAGE } from '@/data/language';
import { setPreference } from '@/data/preferences';
import { applyLanguage } from '@/features/settings/app-language';
import { launch, openDeviceStore, see } from '../support/app';

test('an English phone whose books are in Urdu is never told to run left to right', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  const store = await openDeviceStore();
  await store.write(setPreference, { preference: APP_LANGUAGE, value: 'ur' });

  // What every start does before the books are open.
  await applyLanguage(null);
  await launch();
  await see(/کاروبار/);
  expect(forceRTL.mock.calls).toEqual([[true]]);
});
