import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { Icon, Text, Touchable } from '@/components/ui';
import { layout, radius, space } from '@/constants/scales';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { themedStyles } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { selectIsActiveOn } from '@/store/achievements/selectors';

import { Flame } from './Emblems';
import { Pop } from './Pop';
import { useStreak } from './useStreak';

const FLAME_SIZE = 20;

/** Its flame lights up once today counts. */
function StreakPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const today = useToday();
  const { current } = useStreak();
  const isLit = useFocusedSelector((state) => selectIsActiveOn(state, today));
  return (
    <Touchable
      label={t('achievements.open', { count: current })}
      onPress={() => navigation.navigate('Achievements')}
      style={[styles.pill, isLit && styles.lit]}
    >
      {isLit ? (
        <Pop>
          <Flame lit size={FLAME_SIZE} />
        </Pop>
      ) : (
        <Icon name="fire" size={FLAME_SIZE} color="muted" />
      )}
      <Text
        figures
        variant="strong"
        color={isLit ? 'accent' : 'heading'}
        maxFontSizeMultiplier={1.3}
      >
        {current}
      </Text>
    </Touchable>
  );
}

export function HeaderRewards() {
  return (
    <>
      <StreakPill />
      <NotificationBell />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    height: layout.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingLeft: space.sm,
    paddingRight: space.gap,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  lit: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
}));
