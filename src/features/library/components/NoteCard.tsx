import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { Colors } from '../../../theme/colors';
import { RADIUS } from '../../../theme/layout';
import { useStyles } from '../../../theme/useStyles';

interface NoteCardProps {
  note: string;
  numberOfLines?: number;
}

export function NoteCard({ note, numberOfLines }: NoteCardProps): ReactNode {
  return (
    <View style={useStyles(createStyles).card}>
      <AppText variant="supporting" numberOfLines={numberOfLines}>
        {note}
      </AppText>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    card: {
      paddingVertical: 8,
      paddingHorizontal: 12,
      borderRadius: RADIUS.input,
      backgroundColor: colors.webTint,
    },
  });
}
