import { createContext, useRef, useState, type RefCallback } from 'react';
import type { ScrollView, View } from 'react-native';

import type { RecordForm } from '@/type/logbook';

/** `ref={anchor('memo')}` marks the view that the editor scrolls to for a field. */
export const FieldAnchor = createContext<
  (field: keyof RecordForm) => RefCallback<View>
>(() => () => {});

export function useReveal() {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [revealing] = useState(() => {
    const views = new Map<string, View | null>();
    return {
      anchor: (field: string) => (view: View | null) => {
        views.set(field, view);
      },
      /** Scrolls to the first of these fields, or to the top if it has no view of its own. */
      reveal([first]: string[]) {
        const view = first && views.get(first);
        if (view && content.current) {
          view.measureLayout(content.current, (_x, y) =>
            scroller.current?.scrollTo({ y }),
          );
        } else if (first) {
          scroller.current?.scrollTo({ y: 0 });
        }
      },
    };
  });
  return { ...revealing, scroller, content };
}
