import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';

const REVEAL_MARGIN = 16;

const RevealContext = createContext<(part: View | null) => void>(() => {});

/** Scrolls the surrounding Page to one of its parts. */
export const useReveal = () => useContext(RevealContext);

/** Scrolling content with the page margin. `underButton` leaves room for a floating button. */
export function Page({
  children,
  underButton,
}: {
  children: ReactNode;
  underButton?: boolean;
}) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((part: View | null) => {
    if (content.current) {
      part?.measureLayout(content.current, (_, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - REVEAL_MARGIN) }),
      );
    }
  }, []);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
    >
      <View
        ref={content}
        collapsable={false}
        className={`gap-4 px-6 pt-4 ${underButton ? 'pb-28' : 'pb-8'}`}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
