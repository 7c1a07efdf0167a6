import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoViewer } from '@/components/receipt/PhotoViewer';
import { space } from '@/constants/scales';

/** Holds the photo still above the lines, so that the two can be compared. */
export const PhotoDock = memo(function PhotoDock({ id, uris }: { id: string; uris: string[] }) {
  const navigation = useNavigation();
  return (
    <View style={styles.dock}>
      <PhotoViewer uris={uris} onExpand={() => navigation.navigate('Photo', { id })} />
    </View>
  );
});

const styles = StyleSheet.create({
  dock: { height: '45%', paddingHorizontal: space.md, paddingBottom: space.sm },
});
