import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { Colors } from '../../../theme/colors';
import { useStyles } from '../../../theme/useStyles';
import { estimateColumnWidths } from './tableLayout';
import { useTextStyles, type TextStyles } from './textStyles';

const TABLE_PADDING = 14;
const COLUMN_GAP = 12;

export function LessonTable({ node }: { node: ASTNode }): ReactNode {
  const styles = useStyles(createStyles);
  const textStyles = useTextStyles();
  const { fontScale } = useWindowDimensions();
  const rows = node.children.flatMap(section => section.children);
  const columns = estimateColumnWidths(
    rows.map(row => row.children.map(getPlainText)),
    textStyles.detail.fontSize * fontScale,
  );
  // Spare width goes to the columns that would otherwise wrap, then to the gaps.
  const columnStyles = columns.map(({ minWidth, maxWidth }) => ({
    width: minWidth,
    maxWidth,
    flexGrow: maxWidth - minWidth,
  }));
  const width = columns.reduce(
    (sum, { minWidth }) => sum + minWidth + COLUMN_GAP,
    2 * TABLE_PADDING - COLUMN_GAP,
  );
  return (
    <Card style={styles.card}>
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={0}
        contentContainerStyle={[styles.table, { width }]}
      >
        {rows.map((row, rowIndex) => (
          <View
            accessible
            key={row.key}
            style={[styles.row, rowIndex > 0 && styles.bodyRow]}
          >
            {row.children.map(cell => (
              <AppText
                key={cell.key}
                style={[
                  rowIndex === 0 ? textStyles.detailStrong : textStyles.detail,
                  columnStyles[cell.index],
                  cell.attributes.style === 'text-align:right' &&
                    styles.numericCell,
                ]}
              >
                {renderSpans(cell, textStyles)}
              </AppText>
            ))}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

function getPlainText(node: ASTNode): string {
  return node.content || node.children.map(getPlainText).join('');
}

/** Sets a cell in the table's typeface, which the renderer's own spans would replace with the body's. */
function renderSpans(node: ASTNode, textStyles: TextStyles): ReactNode {
  return node.children.map(child => (
    <Text
      key={child.key}
      style={[
        child.type === 'strong' && textStyles.detailStrong,
        child.type === 'code_inline' && textStyles.code,
      ]}
    >
      {child.content || renderSpans(child, textStyles)}
    </Text>
  ));
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    card: { padding: 0, overflow: 'hidden' },
    table: {
      flexGrow: 1,
      flexDirection: 'column',
      paddingHorizontal: TABLE_PADDING,
    },
    row: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: COLUMN_GAP,
      paddingVertical: 10,
    },
    bodyRow: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    numericCell: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  });
}
