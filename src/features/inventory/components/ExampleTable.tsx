import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { Row } from '../../../components/Stack';
import { formatNumber } from '../../../i18n/formatters';

/** Shows the layout of a spreadsheet that can be imported. */
export function ExampleTable(): ReactNode {
  const { t } = useTranslation('inventory');
  const rows = [
    [t('fields.name'), t('fields.qty'), t('fields.unitCost')],
    [t('import.firstExample'), formatNumber(12), formatNumber(780)],
    [t('import.secondExample'), formatNumber(40), formatNumber(6.25)],
  ];
  return (
    <SettingsGroup>
      {rows.map((cells, rowIndex) => (
        <Row key={rowIndex} accessible gap={8} style={styles.row}>
          {cells.map(cell => (
            <AppText
              key={cell}
              variant={rowIndex === 0 ? 'labelStrong' : 'supporting'}
              color={rowIndex === 0 ? 'text' : 'textMuted'}
              style={styles.cell}
            >
              {cell}
            </AppText>
          ))}
        </Row>
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8, paddingHorizontal: 14 },
  cell: { flex: 1 },
});
