import {useMutation} from '@tanstack/react-query';
import type {Job} from '@waybill/contract';
import {Fragment, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {dismissNotice} from '@/entities/notice/model/notices';
import {useAccount, useQueuedSteps} from '@/shared/account/account';
import {dotted, useFormat} from '@/shared/i18n/format';
import {isSetAside, jobIdOf, stepsOfJob} from '@/shared/queue/entry';
import {useDevice} from '@/shared/runtime/runtime';
import {
  Banner,
  Button,
  Chip,
  ConfirmSheet,
  Divider,
  Row,
  Sheet,
  Text,
} from '@/shared/ui';
import {CloudUploadIcon, TrashIcon} from '@/shared/ui/icons';

function DiscardSheet({
  job: {id, reference},
  onClose,
}: {
  job: Job;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const account = useAccount();
  const discarding = useMutation({
    mutationFn: () => account.queue.discard(id),
    onSuccess: () => dismissNotice(account, {kind: 'stepRefused', reference}),
    onSettled: onClose,
  });
  return (
    <ConfirmSheet
      icon={TrashIcon}
      tone="danger"
      title={t('queue.discardTitle')}
      consequence={t('queue.discardConsequence', {reference})}
      confirm={{
        label: t('queue.discard'),
        variant: 'destructive',
        onPress: discarding.mutate,
      }}
      onClose={onClose}
    />
  );
}

export function QueueSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const account = useAccount();
  const {queue} = account;
  const connected = useDevice('connected');
  const steps = useQueuedSteps();
  const [discarding, setDiscarding] = useState<Job | null>(null);
  const jobs = [
    ...new Map(
      steps.map(entry => [jobIdOf(entry), entry.payload.job]),
    ).values(),
  ];

  function sendAgain(): void {
    for (const {id, reference} of jobs) {
      dismissNotice(account, {kind: 'stepRefused', reference});
      queue.sendAgain(id);
    }
  }

  if (discarding) {
    return (
      <DiscardSheet job={discarding} onClose={() => setDiscarding(null)} />
    );
  }
  return (
    <Sheet icon={CloudUploadIcon} title={t('queue.title')} onClose={onClose}>
      <Text variant="caption">
        {t(jobs.length > 0 ? 'queue.safe' : 'queue.allSent')}
      </Text>
      {queue.unreadableCount > 0 && <Banner text={t('queue.unreadable')} />}
      {jobs.map(job => {
        const setAside = isSetAside(steps, job.id);
        const reports = stepsOfJob(steps, job.id).map(
          entry => entry.payload.report,
        );
        return (
          <Fragment key={job.id}>
            <Divider />
            <Row
              title={dotted(job.reference, job.dropAddress)}
              caption={reports
                .map(({status, at}) =>
                  dotted(format.time(at), t(`statuses.${status}`)),
                )
                .join('\n')}
              trailing={
                <Chip
                  tone={setAside ? 'danger' : 'warning'}
                  label={t(setAside ? 'queue.setAside' : 'queue.waiting')}
                />
              }
            />
            {setAside && (
              <Button
                compact
                variant="caution"
                label={t('queue.discard')}
                onPress={() => setDiscarding(job)}
              />
            )}
          </Fragment>
        );
      })}
      {jobs.length > 0 && !connected && (
        <Text variant="caption" centered>
          {t('common.noNetwork')}
        </Text>
      )}
      {jobs.length > 0 ? (
        <Button
          label={t('queue.sendAgain')}
          disabled={!connected}
          onPress={sendAgain}
        />
      ) : (
        <Button variant="plain" label={t('common.done')} onPress={onClose} />
      )}
    </Sheet>
  );
}
