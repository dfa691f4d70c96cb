import type { ReactElement } from 'react';

import type { PageViewProps } from './PageView';

export function PageView({ html, title, pageWidth, width, height, thumbnail }: PageViewProps): ReactElement {
  const scale = width / pageWidth;
  return (
    <div dir="ltr" style={{ width, height, overflow: 'hidden' }}>
      <iframe
        title={title}
        srcDoc={html}
        sandbox=""
        inert={thumbnail}
        style={{
          display: 'block',
          width: pageWidth,
          height: height / scale,
          border: 0,
          transform: `scale(${scale})`,
          transformOrigin: '0 0',
        }}
      />
    </div>
  );
}
