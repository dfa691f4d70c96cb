import { waitFor } from '@testing-library/react-native';

import type { Drawn, PictureJob } from '@/platform/picture/job';

import { dialogs } from '../fakes/dialogs';
import { launch, openDeviceBooks, press, see } from '../support/app';
import { addItem, issue, setUpBusiness } from '../support/books';

// The page itself is tested in browsers, in e2e/paper. Here the test answers for it.
let mockDraw: (job: PictureJob) => Drawn;
jest.mock('react-native-webview', () => ({
  WebView({ ref, onLoad, onMessage }: any) {
    const { useEffect, useImperativeHandle } = require('react');
    const draw = (job: PictureJob) => onMessage({ nativeEvent: { data: JSON.stringify(mockDraw(job)) } });
    useImperativeHandle(ref, () => ({
      injectJavaScript: (script: string) => new Function('drawPicture', script)(draw),
    }));
    useEffect(() => void onLoad?.(), [onLoad]);
    return null;
  },
}));
jest.mock('web-view-pages/picture', () => ({ html: '' }), { virtual: true });

test('a phone shares the picture that its web view draws, and says when that fails', async () => {
  const books = await openDeviceBooks();
  await setUpBusiness(books);
  await issue(books, [[await addItem(books, { sku: 'BLT-10', opening: '50' }), 5]]);
  await launch();
  await press('History');
  await press(/GP-00001/);

  mockDraw = () => ({ reason: 'Out of memory' });
  await press('More');
  await press(/Share as picture/);
  await see(/^The picture could not be made/);

  mockDraw = ({ dots }) => ({ png: btoa(`${dots} dots`) });
  await press('More');
  await press(/Share as picture/);
  await waitFor(() => expect(dialogs.shared).toMatchObject([{ name: 'GP-00001.png', text: '576 dots' }]), {
    timeout: 15_000,
  });
});
