import type {Job} from '@waybill/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '@/shared/runtime/runtime';
import {Banner, Button, Card, Row, useToast} from '@/shared/ui';
import {PhoneIcon, StickyNoteIcon} from '@/shared/ui/icons';

export function ReceiverCard({
  job: {receiverName, receiverPhone, notes},
}: {
  job: Job;
}): ReactElement {
  const {t} = useTranslation();
  const {links} = useServices();
  const toast = useToast();

  async function call(): Promise<void> {
    if (!(await links.open(`tel:${receiverPhone}`))) {
      toast(t('job.noDialler'));
    }
  }

  return (
    <Card>
      <Row
        title={receiverName}
        caption={receiverPhone && `••• ••• ${receiverPhone.slice(-4)}`}
        trailing={
          receiverPhone !== null && (
            <Button
              compact
              variant="plain"
              icon={PhoneIcon}
              label={t('job.call')}
              onPress={call}
            />
          )
        }
      />
      {notes ? (
        <Banner tone="warning" icon={StickyNoteIcon} text={notes} />
      ) : null}
    </Card>
  );
}
