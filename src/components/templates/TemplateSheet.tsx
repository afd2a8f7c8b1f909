import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { deleteTemplate, getTemplatesResource } from '@/api/templates';
import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import type { ModalProps } from '@/components/ui/BaseModal';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_TEMPLATE_NAME_LENGTH } from '@/constants/limits';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useCreateMeeting } from '@/hooks/meetings/use-create-meeting';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useSnapshots } from '@/hooks/sync/use-resource';
import { useItemSummary, useSaveTemplate } from '@/hooks/templates/use-templates';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useToast } from '@/hooks/use-toast';
import { truncateText } from '@/utils/truncate-text';

interface TemplateSheetProps extends ModalProps {
  readonly template: Schemas['Template'];
  readonly isOwn: boolean;
}

/** A template's items and its actions. */
export function TemplateSheet({ template, isOwn, isVisible, onClose }: TemplateSheetProps) {
  const { t } = useTranslation(['templates', 'common']);
  const navigation = useNavigation();
  const client = useApiClient();
  const { replace } = useSnapshots();
  const createMeeting = useCreateMeeting();
  const saveTemplate = useSaveTemplate();
  const summarizeItems = useItemSummary();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const offlineReason = useOfflineReason();
  // One id per opening, so that a retry after a lost response creates no second copy.
  const [copyId, setCopyId] = useState(randomUUID);
  const { id: templateId, name, items } = template;

  const duplicate = useAsyncAction(async () => {
    const copyName = truncateText(t('copyName', { name }), MAX_TEMPLATE_NAME_LENGTH);
    await saveTemplate({ id: copyId, name: copyName, items });
    onClose();
  });

  const remove = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('deletion.title', { name }),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    replace(getTemplatesResource(), await deleteTemplate(client, templateId));
    onClose();
    showToast({ message: t('deletion.done') });
  });

  function openForm() {
    onClose();
    navigation.navigate('TemplateForm', { templateId });
  }

  function startMeeting() {
    onClose();
    createMeeting({ templateId });
  }

  const buttonProps = { variant: 'soft', size: 'compact', isDisabled: !isOnline } as const;
  const footer = (
    <>
      <ButtonRow>
        <Button
          {...buttonProps}
          icon="edit"
          label={t(isOwn ? 'common:edit' : 'editCopy')}
          onPress={openForm}
        />
        {isOwn && (
          <Button
            {...buttonProps}
            icon="content-copy"
            label={t('duplicate')}
            isLoading={duplicate.isPending}
            onPress={duplicate.run}
          />
        )}
      </ButtonRow>
      <Button
        icon="event"
        label={t('startMeeting')}
        disabledReason={offlineReason}
        onPress={startMeeting}
      />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={() => setCopyId(randomUUID())}
      title={name}
      isScrollable={false}
      footer={footer}
    >
      <FlatList
        data={items}
        style={styles.list}
        ListHeaderComponent={
          <Row
            subtitle={summarizeItems(items)}
            trailingControl={
              isOwn && (
                <IconButton
                  icon="delete-outline"
                  color="danger"
                  label={t('deletion.action')}
                  isDisabled={!isOnline || remove.isPending}
                  onPress={remove.run}
                />
              )
            }
          />
        }
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item: { title, minutes }, index }) => (
          <Row
            hasDivider
            accessory={
              minutes > 0 && (
                <AppText variant="label" color="textMuted" isTabular>
                  {t('common:duration.minutes', { minutes })}
                </AppText>
              )
            }
          >
            <AppText>
              {index + 1}. {title}
            </AppText>
          </Row>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
});
