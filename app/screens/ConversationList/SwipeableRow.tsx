import {type ReactElement, type ReactNode, useEffect, useRef, useState} from 'react';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {type RowAction, SwipeActions} from './SwipeActions';

/** A direction means that the row is open after a swipe in that direction. */
type SwipeState = 'closed' | 'dragging' | SwipeDirection;

interface Props {
  label: string;
  /** Spoken after the label. */
  description: string;
  leadingActions: RowAction[];
  trailingActions: RowAction[];
  /** False closes the row: after another row's swipe, a scroll, or its reuse for another item. */
  canStayOpen: boolean;
  onSwipeStart: () => void;
  onPress: () => void;
  onLongPress: () => void;
  children: ReactNode;
}

/** A button with actions behind it, which a screen reader offers as accessibility actions. */
export function SwipeableRow({
  label,
  description,
  leadingActions,
  trailingActions,
  canStayOpen,
  onSwipeStart,
  onPress,
  onLongPress,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipeState, setSwipeState] = useState<SwipeState>('closed');
  const isSwiped = swipeState !== 'closed';
  const actions = [...leadingActions, ...trailingActions];

  useEffect(() => {
    if (isSwiped && !canStayOpen) {
      swipeableRef.current?.close();
    }
  }, [isSwiped, canStayOpen]);

  /** Swipeable has no event for a drag that the system cancels. The next touch shows that it ended. */
  function endCancelledDrag(): void {
    if (swipeState === 'dragging') {
      setSwipeState('closed');
    }
  }

  function renderActions(sideActions: RowAction[], direction: SwipeDirection): ReactElement {
    return (
      <SwipeActions
        actions={sideActions}
        isVisible={swipeState === 'dragging' || swipeState === direction}
        onActionPress={() => swipeableRef.current?.close()}
      />
    );
  }

  // Gesture Handler's Pressable ignores swipes by itself, but has no accessibility actions on iOS.
  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      childrenContainerStyle={styles.foreground}
      renderLeftActions={() => renderActions(leadingActions, SwipeDirection.RIGHT)}
      renderRightActions={() => renderActions(trailingActions, SwipeDirection.LEFT)}
      onSwipeableOpenStartDrag={() => {
        setSwipeState('dragging');
        onSwipeStart();
      }}
      onSwipeableCloseStartDrag={() => setSwipeState('dragging')}
      onSwipeableWillOpen={setSwipeState}
      onSwipeableClose={() => setSwipeState('closed')}>
      <Touchable
        role="button"
        aria-label={label}
        accessibilityHint={description}
        accessibilityActions={actions.map(action => ({name: action.label, label: action.label}))}
        onAccessibilityAction={({nativeEvent}) =>
          actions.find(action => action.label === nativeEvent.actionName)?.onPress()
        }
        onTouchStart={endCancelledDrag}
        onPress={isSwiped ? undefined : onPress}
        onLongPress={isSwiped ? undefined : onLongPress}>
        {children}
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({foreground: {backgroundColor: colors.card}}));
