import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/hooks/use-theme';

import { Divider } from './Divider';
import { SectionLabel } from './SectionLabel';

interface SettingsGroupProps {
  readonly label?: string;
  readonly children: ReactNode;
}

/** A rounded group that draws a rule between its direct children. */
export function SettingsGroup({ label, children }: SettingsGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <View style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  group: {
    paddingHorizontal: spacing.cardPadding,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
