import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { IconButton } from '../components/IconButton';
import { Sheet } from '../components/Sheet';
import { Column, Row } from '../components/Stack';
import { formatNumber } from '../i18n/formatters';
import { getReadingStyle } from '../theme/typography';
import { MAX_READING_FONT_SIZE, MIN_READING_FONT_SIZE } from './schemas';
import { useSetting, useUpdateSettings } from './useSetting';

const FONT_SIZE_STEP = 2;
/** Fits the largest size, so that the buttons stay under the thumb. */
const SAMPLE_LINE_HEIGHT = 44;

interface FontSizeSheetProps {
  onClose(): void;
  /** The calling reader's own options. */
  children?: ReactNode;
}

/** Sets the one font size that every reader uses. */
export function FontSizeSheet({
  onClose,
  children,
}: FontSizeSheetProps): ReactNode {
  const { t } = useTranslation();
  const fontSize = useSetting('readingFontSize');
  const updateSettings = useUpdateSettings();
  return (
    <Sheet title={t('fontSize.title')} onClose={onClose}>
      <Card>
        <Row>
          <IconButton
            icon="remove"
            label={t('fontSize.decrease')}
            isDisabled={fontSize <= MIN_READING_FONT_SIZE}
            onPress={() =>
              updateSettings({ readingFontSize: fontSize - FONT_SIZE_STEP })
            }
          />
          <Column isExpanded>
            <AppText
              isCentered
              style={[
                getReadingStyle(fontSize),
                { lineHeight: SAMPLE_LINE_HEIGHT },
              ]}
            >
              {t('fontSize.sample')}
            </AppText>
            <AppText
              isCentered
              aria-live="polite"
              variant="caption"
              color="textMuted"
            >
              {formatNumber(fontSize)}
            </AppText>
          </Column>
          <IconButton
            icon="add"
            label={t('fontSize.increase')}
            isDisabled={fontSize >= MAX_READING_FONT_SIZE}
            onPress={() =>
              updateSettings({ readingFontSize: fontSize + FONT_SIZE_STEP })
            }
          />
        </Row>
      </Card>
      {children}
    </Sheet>
  );
}
