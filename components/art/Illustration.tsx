import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui';
import { radius } from '@/constants/scales';
import { brand, type Tone } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { BASKET } from './basket';

const MARK = `<svg viewBox="0 0 200 200">${BASKET}</svg>`;

const SCENE = `<svg viewBox="-40 -16 280 224">
  <g fill="${brand.coral}">
    <circle cx="100" cy="96" r="108" opacity=".17"/>
    <circle cx="-18" cy="40" r="9" opacity=".25"/>
    <circle cx="222" cy="34" r="6" opacity=".4"/>
    <circle cx="-24" cy="150" r="4" opacity=".45"/>
  </g>${BASKET}</svg>`;

export function BasketMark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <SvgXml xml={MARK} width={size} height={size} />
    </View>
  );
}

interface IllustrationProps {
  /** On a disc beside the basket: what this state is about. */
  icon?: IconName;
  tone?: Tone;
}

/** The basket, for empty states. */
export function Illustration({ icon, tone = 'accent' }: IllustrationProps) {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <SvgXml xml={SCENE} width={175} height={140} />
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} color={tone} size={26} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  disc: {
    position: 'absolute',
    right: 6,
    bottom: 2,
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.paper,
    boxShadow: shadows.floating,
  },
}));
