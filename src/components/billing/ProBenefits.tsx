import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';

const BENEFITS = [
  { name: 'agendas', icon: 'format-list-numbered' },
  { name: 'minutes', icon: 'description' },
  { name: 'tasks', icon: 'mark-email-read' },
] as const;

export function ProBenefits() {
  const { t } = useTranslation('billing');
  return (
    <Card>
      {BENEFITS.map(({ name, icon }, index) => (
        <Row
          key={name}
          hasDivider={index > 0}
          gutter={<IconTile icon={icon} />}
          title={t(`benefits.${name}.title`)}
          subtitle={t(`benefits.${name}.message`)}
        />
      ))}
    </Card>
  );
}
