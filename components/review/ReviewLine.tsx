import { isBasketDiscount, lineName, type UnfiledLine } from '@capazo/core/receipts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineIcon, LineText } from '@/components/receipt/LineText';
import { PaperStrip } from '@/components/receipt/Paper';
import { Touchable } from '@/components/ui';
import { space } from '@/constants/scales';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';

export interface OpenLine {
  line: UnfiledLine;
  part: 'new' | 'whole' | 'category';
}

interface ReviewLineProps {
  line: UnfiledLine;
  currency: string;
  onOpen: (open: OpenLine) => void;
}

/** Its icon changes the category; the rest of it opens the whole line. */
export function ReviewLine({ line, currency, onOpen }: ReviewLineProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  return (
    <PaperStrip style={[styles.strip, line.uncertain && styles.uncertain]}>
      {isBasketDiscount(line) ? (
        <View style={styles.icon}>
          <LineIcon line={line} />
        </View>
      ) : (
        <Touchable
          label={t('review.line.categoryOf', {
            name: lineName(line),
            category: format.category(line.categoryId),
          })}
          onPress={() => onOpen({ line, part: 'category' })}
          style={styles.icon}
        >
          <LineIcon line={line} />
        </Touchable>
      )}
      <Touchable
        label={null}
        accessibilityHint={t('review.line.edit')}
        onPress={() => onOpen({ line, part: 'whole' })}
        style={styles.text}
      >
        <LineText line={line} currency={currency} />
      </Touchable>
    </PaperStrip>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { flexDirection: 'row' },
  uncertain: { backgroundColor: colors.warningTint },
  icon: { justifyContent: 'center', paddingRight: space.gap },
  text: { flex: 1, flexDirection: 'row', paddingVertical: space.sm },
}));
