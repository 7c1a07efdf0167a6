import { useRecyclingState } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text, Touchable, TouchableCard } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import { themedStyles } from '@/hooks/useTheme';

const ACTION_WIDTH = 76;

interface SwipeToDeleteProps {
  /** Of what the card shows. A list reuses its rows, and a reused row must not stay open. */
  id: string;
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A card with Delete behind it. A long press and a screen reader's action do the same. */
export function SwipeToDelete({ id, onPress, onDelete, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  const [isSwiped, setSwiped] = useRecyclingState(false, [id]);
  const onOpen = useCallback(() => setSwiped(true), [setSwiped]);
  const onClose = useCallback(() => setSwiped(false), [setSwiped]);
  useEffect(() => {
    if (isSwiped) return row.current?.reset;
  }, [isSwiped]);

  const remove = () => {
    row.current?.close();
    onDelete();
  };

  const action = () => (
    <View style={styles.behind}>
      {isSwiped && (
        <Touchable label={t('common.delete')} onPress={remove} style={styles.action}>
          <Icon name="trash-can-outline" color="onBrand" />
          <Text variant="caption" weight="bold" color="onBrand" maxFontSizeMultiplier={1.3}>
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={row}
      overshootFriction={8}
      renderRightActions={action}
      onSwipeableOpenStartDrag={onOpen}
      onSwipeableClose={onClose}
      containerStyle={styles.row}
    >
      <TouchableCard
        testID="history-row"
        label={null}
        onPress={() => !isSwiped && onPress()}
        onLongPress={() => !isSwiped && onDelete()}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={onDelete}
      >
        {children}
      </TouchableCard>
    </Swipeable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingHorizontal: space.md, paddingBottom: space.sm },
  behind: {
    width: ACTION_WIDTH + space.sm,
    paddingLeft: space.sm,
    paddingBottom: space.sm,
    // The actions are laid out at the screen's edge, and the card ends a gutter short of it.
    transform: [{ translateX: -space.md }],
  },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    borderRadius: radius.lg,
    backgroundColor: colors.dangerFill,
  },
}));
