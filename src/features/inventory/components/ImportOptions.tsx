import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { SwitchRow } from '../../../components/SettingsRow';
import { Row } from '../../../components/Stack';
import { DECIMAL_SEPARATORS } from '../../../utils/parseDecimal';
import { parseNumberCell } from '../import/numberCells';
import type { ImportPreview } from '../import/useImportPreview';

/** The choices that the file leaves to the user. */
export function ImportOptions({
  preview,
}: {
  preview: ImportPreview;
}): ReactNode {
  const { t } = useTranslation('inventory');
  const { ambiguousNumber, plan } = preview;
  return (
    <>
      {ambiguousNumber !== undefined && (
        <Card>
          <AppText variant="subheading">
            {t('import.separatorQuestion', { value: ambiguousNumber })}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('import.separatorHelp')}
          </AppText>
          <Row isWrapping role="radiogroup" gap={8}>
            {DECIMAL_SEPARATORS.map(separator => (
              <Chip
                key={separator}
                label={t('formats.ungrouped', {
                  value: parseNumberCell(ambiguousNumber, separator),
                })}
                isSelected={separator === preview.separator}
                onPress={() => preview.setSeparator(separator)}
              />
            ))}
          </Row>
        </Card>
      )}
      {plan.hasQuantityDifferences && (
        <SettingsGroup>
          <SwitchRow
            label={t('import.updateQuantities')}
            description={t('import.updateQuantitiesHelp')}
            isOn={preview.updatesQuantities}
            onChange={preview.setUpdatesQuantities}
          />
        </SettingsGroup>
      )}
    </>
  );
}
