import { lazy, Suspense } from 'react';

import { Overlay, type OverlayProps } from './Overlay';

// The gesture and animation libraries are large, so a browser fetches them with the first sheet.
const SheetPanel = lazy(() => import('./SheetPanel'));

/** As tall as its content, which scrolls past the screen's height. It rises with the keyboard. */
export function Sheet(props: OverlayProps) {
  return (
    <Suspense>
      <Overlay {...props}>
        <SheetPanel {...props} />
      </Overlay>
    </Suspense>
  );
}
