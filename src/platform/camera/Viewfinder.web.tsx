import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';

import type { Report } from './messages';
import type { OpenPage } from './page/page.web';
import type { ViewfinderProps } from './Viewfinder';

export function Viewfinder({ ref, onEvent }: ViewfinderProps): ReactElement {
  const root = useRef<HTMLDivElement>(null);
  const page = useRef<OpenPage>(null);
  const hear = useEffectEvent(onEvent);
  useImperativeHandle(ref, () => ({ send: (command) => page.current?.send(command) }), []);
  useEffect(() => {
    let isOpen = true;
    const report: Report = (event) => isOpen && hear(event);
    import('./page/in-browser.web').then(
      ({ openInBrowser }) => isOpen && (page.current = openInBrowser(root.current!, report)),
      (error) => report({ type: 'broken', reason: String(error) }),
    );
    return () => {
      isOpen = false;
      page.current?.close();
    };
  }, []);
  return <div ref={root} style={{ position: 'absolute', inset: 0 }} />;
}
