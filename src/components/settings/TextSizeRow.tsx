import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { OptionRow } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { usePreferences } from '@/hooks/use-preferences';
import { createStyles } from '@/hooks/use-theme';

const TEXT_SIZES = ['small', 'default', 'large', 'largest'] as const;

/** Its sheet stays open after a choice, so that the sample can be compared at each size. */
export function TextSizeRow() {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const { textSize, updatePreferences } = usePreferences((preferences) => preferences);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SettingRow
        label={t('textSize.title')}
        icon="format-size"
        value={t(`textSize.${textSize}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t('textSize.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <View style={styles.sample}>
          <Card>
            <Row
              gutter={<IconTile icon="gavel" tone="decision" />}
              title={t('textSize.sampleTitle')}
              subtitle={t('textSize.sampleMessage')}
            />
          </Card>
        </View>
        <View role="radiogroup" aria-label={t('textSize.title')}>
          {TEXT_SIZES.map((size, index) => (
            <View key={size}>
              {index > 0 && <Divider />}
              <OptionRow
                label={t(`textSize.${size}`)}
                isSelected={size === textSize}
                onPress={() => updatePreferences({ textSize: size })}
              />
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  sample: { padding: spacing.md, borderRadius: radii.group, backgroundColor: colors.background },
}));
