import type { Line } from '@capazo/core/entities';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Inline, Touchable } from '@/components/ui';
import { space } from '@/constants/scales';

import { LineIcon, LineText } from './LineText';
import { PaperStrip } from './Paper';

/** A line of Receipt detail. It opens its product, if it has one. */
export function ReceiptLine({ line, currency }: { line: Line; currency: string }) {
  const navigation = useNavigation();
  const { productId: id } = line;
  const content = (
    <Inline gap="gap" style={styles.line}>
      <LineIcon line={line} />
      <LineText line={line} currency={currency} />
    </Inline>
  );
  return (
    <PaperStrip>
      {id ? (
        <Touchable label={null} onPress={() => navigation.navigate('Product', { id })}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </PaperStrip>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: space.sm } });
