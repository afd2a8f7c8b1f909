import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { MAX_FONT_MULTIPLIER } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const LEADING_ICONS = {
  back: Platform.select({ ios: 'arrow-back-ios-new', default: 'arrow-back' } as const),
  close: 'close',
} as const;

interface HeaderBarProps {
  readonly title?: string;
  /** 'start' gives a long title one line beside wide actions, where it cannot be centred. */
  readonly titleAlign?: 'center' | 'start';
  readonly leading?: 'back' | 'close' | 'cancel';
  readonly actions?: ReactNode;
}

export function HeaderBar({
  title,
  titleAlign = 'center',
  leading = 'back',
  actions,
}: HeaderBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leadingWidth, setLeadingWidth] = useState(0);
  const [actionsWidth, setActionsWidth] = useState(0);
  const isCentered = titleAlign === 'center';

  return (
    <View style={styles.bar}>
      <View onLayout={(event) => setLeadingWidth(event.nativeEvent.layout.width)}>
        {leading === 'cancel' ? (
          <Touchable onPress={() => navigation.goBack()} style={styles.cancel}>
            <AppText color="accentText" maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}>
              {t('cancel')}
            </AppText>
          </Touchable>
        ) : (
          <IconButton
            icon={LEADING_ICONS[leading]}
            label={t(leading)}
            onPress={navigation.goBack}
          />
        )}
      </View>
      <View style={styles.center}>
        {/* The spacers centre the title in the window, and collapse first when it is long. */}
        {isCentered && (
          <View style={[styles.spacer, { width: Math.max(0, actionsWidth - leadingWidth) }]} />
        )}
        {title ? (
          <AppText
            role="heading"
            weight="semibold"
            align={isCentered ? 'center' : 'auto'}
            numberOfLines={isCentered ? 2 : 1}
            maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
            style={styles.title}
          >
            {title}
          </AppText>
        ) : null}
        <View style={[styles.spacer, { width: Math.max(0, leadingWidth - actionsWidth) }]} />
      </View>
      <View
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        style={styles.actions}
      >
        {actions}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.headerBar,
    paddingHorizontal: spacing.sm,
  },
  cancel: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
  center: { flex: 1, flexDirection: 'row', marginHorizontal: spacing.sm },
  spacer: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 0, maxWidth: '100%' },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
