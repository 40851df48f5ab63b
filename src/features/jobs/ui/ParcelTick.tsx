import type {Job} from '@waybill/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {JobStatusChip} from '@/entities/job/ui/JobStatusChip';
import {dotted, useFormat} from '@/shared/i18n/format';
import {radii, themedStyles, useTheme} from '@/shared/theme';
import {Row, Touchable} from '@/shared/ui';
import {CheckIcon} from '@/shared/ui/icons';

interface Props {
  job: Job;
  ticked: boolean;
  onToggle(): void;
}

export function ParcelTick({job, ticked, onToggle}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const format = useFormat();
  const onBoard = job.status === 'picked_up';
  const checked = ticked || onBoard;
  const caption = dotted(
    t(`sizes.${job.size}`),
    format.weight(job.weightKg),
    job.receiverName,
  );

  return (
    <Touchable
      role="checkbox"
      label={`${job.reference}, ${caption}`}
      aria-checked={checked}
      disabled={onBoard}
      onPress={onToggle}>
      <Row
        title={job.reference}
        caption={caption}
        leading={
          <View style={[styles.box, checked && styles.checked]}>
            {checked && <CheckIcon size={20} color={colors.onFill} />}
          </View>
        }
        trailing={onBoard && <JobStatusChip job={job} />}
      />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.icon,
  },
  checked: {borderColor: colors.accept, backgroundColor: colors.accept},
}));
