import { I18nManager } from 'react-native';
import { APP_LANGUAGE } from '@/data/settings/language';
import { setPreference } from '@/data/settings/preferences';
import { applyLanguage } from '@/common/language/app-language';
import { launch, openDeviceBooks, see } from '../support/app';

test('an English phone whose books are in Urdu is never told to run left to right', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  const books = await openDeviceBooks();
  await books.write(setPreference, { preference: APP_LANGUAGE, value: 'ur' });

  // What every start does before the books are open.
  await applyLanguage(null);
  await launch();
  await see(/کاروبار/);
  expect(forceRTL.mock.calls).toEqual([[true]]);
});
