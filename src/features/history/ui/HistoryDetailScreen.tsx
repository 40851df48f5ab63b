import type {Job} from '@waybill/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';
import {endTimeOf} from '@/entities/job/model/history';
import {JobStatusChip} from '@/entities/job/ui/JobStatusChip';
import {ParcelCard} from '@/entities/job/ui/ParcelCard';
import {StopRow} from '@/entities/job/ui/StopRow';
import {useIsUnsent} from '@/shared/account/account';
import {useFormat} from '@/shared/i18n/format';
import type {ScreenProps} from '@/shared/navigation/routes';
import {radii, themedStyles} from '@/shared/theme';
import {Card, NoDataYet, Row, Screen, Text} from '@/shared/ui';
import {useSignatureImage} from '../model/useSignatureImage';
import {outcomeText, OutcomeTile} from './Outcome';

function SignatureImage({job}: {job: Job}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const query = useSignatureImage(job.id);
  return query.data ? (
    <Image
      accessible
      aria-label={t('history.signatureOf', {name: job.signedBy})}
      source={{uri: query.data}}
      resizeMode="contain"
      style={styles.signature}
    />
  ) : (
    <NoDataYet query={query} />
  );
}

export function HistoryDetailScreen({
  route,
}: ScreenProps<'HistoryDetail'>): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {job} = route.params;
  const unsent = useIsUnsent(job.id);

  return (
    <Screen
      title={t('job.title', {reference: job.reference})}
      headerRight={<JobStatusChip job={job} inHeader />}>
      <Card>
        <Row
          leading={<OutcomeTile job={job} />}
          title={outcomeText(job, t)}
          caption={format.dateTime(endTimeOf(job))}
        />
        {job.failure?.note ? <Text>{job.failure.note}</Text> : null}
        {job.status === 'delivered' && <SignatureImage job={job} />}
        {unsent && <Text variant="caption">{t('history.unsent')}</Text>}
      </Card>
      <Card>
        <StopRow
          kind="pickup"
          title={job.pickupPoint.name}
          caption={job.pickupPoint.address}
        />
        <StopRow
          kind="drop"
          title={job.dropAddress}
          caption={job.receiverName}
        />
      </Card>
      <ParcelCard job={job} />
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  signature: {
    height: 320,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));
