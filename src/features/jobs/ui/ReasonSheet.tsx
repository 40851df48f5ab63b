import {MAX_REASON_LENGTH, reasonTextSchema} from '@waybill/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Choice,
  ConfirmSheet,
  Text,
  TextField,
  type ButtonProps,
  type SheetProps,
} from '@/shared/ui';

interface Props<Reason> extends SheetProps {
  consequence: string;
  reasons: {value: Reason; label: string}[];
  confirm: Omit<ButtonProps, 'onPress'>;
  /** `words` come with the reason "other", and only with it. */
  onConfirm(reason: Reason, words: string | undefined): void;
}

export function ReasonSheet<Reason extends string>({
  reasons,
  confirm,
  onConfirm,
  children,
  ...sheet
}: Props<Reason>): ReactElement {
  const {t} = useTranslation();
  const [reason, setReason] = useState<Reason>();
  const [typed, setTyped] = useState('');
  const words =
    reason === 'other' ? reasonTextSchema.safeParse(typed).data : undefined;
  const complete =
    reason !== undefined && (reason !== 'other' || words !== undefined);

  function choose(chosen: Reason): void {
    setReason(chosen);
    if (chosen !== 'other') {
      setTyped('');
    }
  }

  return (
    <ConfirmSheet
      {...sheet}
      confirm={{
        ...confirm,
        disabled: !complete,
        onPress: () => complete && onConfirm(reason, words),
      }}>
      {children}
      <Choice
        label={t('job.chooseReason')}
        options={reasons}
        value={reason}
        onChange={choose}
      />
      {reason === 'other' && (
        // Uncontrolled, because a sheet renders a beat after its owner and would make the cursor jump.
        <TextField
          label={t('job.whatHappened')}
          onChangeText={setTyped}
          maxLength={MAX_REASON_LENGTH}
          autoFocus
        />
      )}
      {!complete && (
        <Text variant="caption" centered>
          {t(reason ? 'job.needsWords' : 'job.chooseReason')}
        </Text>
      )}
    </ConfirmSheet>
  );
}
