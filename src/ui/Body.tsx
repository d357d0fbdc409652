import { type ReactNode, useContext, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { column, spread } from './layout';
import { SideBySide } from './Panes';
import { space, themedStyles } from './theme';

export interface BodyProps {
  children: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Turn it off for content that has its own list. */
  scrolls?: boolean;
}

/** What a screen and a sheet have under their title. */
export function Body({ children, footer, scrolls = true }: BodyProps) {
  const styles = useStyles();
  const sideBySide = useContext(SideBySide);
  const { overflows, measures } = useOverflow();
  const width = sideBySide ? spread : column;
  return (
    <>
      {scrolls ? (
        <ScrollView
          {...measures}
          // Lets a keyboard scroll content that has no control in it.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[width, styles.content, styles.scrolled]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[width, styles.content, styles.fixed]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.edge, overflows && styles.cutting]}>
          <View style={width}>
            <View style={[styles.footer, sideBySide && styles.underSecondPane]}>{footer}</View>
          </View>
        </View>
      ) : null}
    </>
  );
}

/** Whether the content of the scroll view that takes `measures` is taller than the view. */
function useOverflow() {
  const heights = useRef({ view: Infinity, content: 0 });
  const [overflows, setOverflows] = useState(false);

  function measure(part: 'view' | 'content', height: number) {
    heights.current[part] = height;
    setOverflows(heights.current.content - space.lg > heights.current.view);
  }

  const measures = {
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => measure('view', nativeEvent.layout.height),
    onContentSizeChange: (_: number, height: number) => measure('content', height),
  };
  return { overflows, measures };
}

const useStyles = themedStyles((colors) => ({
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  scrolled: { paddingBottom: space.lg },
  fixed: { flexShrink: 1 },
  edge: { borderTopWidth: 1, borderTopColor: 'transparent' },
  cutting: { borderTopColor: colors.line },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
  underSecondPane: { alignSelf: 'flex-end', width: '50%', paddingStart: space.xl / 2 },
}));
