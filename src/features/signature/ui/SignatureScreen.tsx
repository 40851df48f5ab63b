import type {Job} from '@waybill/contract';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOpenJob} from '@/entities/job/model/useOpenJob';
import {useLocateOnView} from '@/entities/position/model/position';
import type {ScreenProps} from '@/shared/navigation/routes';
import {spacing, useTheme} from '@/shared/theme';
import {
  Banner,
  Button,
  Fill,
  FormTextField,
  IconButton,
  Inline,
  LeaveGuard,
  Screen,
  Text,
} from '@/shared/ui';
import {UserCheckIcon} from '@/shared/ui/icons';
import {useSignatureForm} from '../model/useSignatureForm';
import {SignatureCanvas} from './SignatureCanvas';

function SignatureForm({job}: {job: Job}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const paper = useRef<View>(null);
  const form = useSignatureForm(job, paper);
  const ready = form.signed && form.named;
  const missing = form.signed
    ? 'signature.needsName'
    : 'signature.needsSignature';

  return (
    <Screen
      fixed
      title={t('signature.title')}
      footer={
        <>
          {form.notSaved && <Banner text={t('errors.notSaved')} />}
          {/* Always one line, or the canvas would change size under the pen. */}
          <Text
            variant="caption"
            centered
            numberOfLines={1}
            adjustsFontSizeToFit>
            {t(ready ? 'signature.ready' : missing)}
          </Text>
          <Inline>
            <Fill>
              <Button
                variant="plain"
                label={t('signature.clear')}
                disabled={form.saving}
                onPress={form.drawing.clear}
              />
            </Fill>
            <View style={styles.confirm}>
              <Button
                label={t('signature.confirm')}
                disabled={!ready}
                busy={form.saving}
                onPress={form.confirm}
              />
            </View>
          </Inline>
        </>
      }>
      <View style={styles.content}>
        <FormTextField
          control={form.control}
          name="receiverName"
          label={t('signature.receiverName')}
          rule={t('signature.receiverNameRule')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          beside={
            <IconButton
              icon={UserCheckIcon}
              label={t('signature.fillIn', {name: job.receiverName})}
              color={colors.text}
              fill={colors.inset}
              onPress={form.fillInReceiver}
            />
          }
        />
        <SignatureCanvas
          drawing={form.drawing}
          paperRef={paper}
          reference={job.reference}
        />
      </View>
      <LeaveGuard unsaved={form.signed} />
    </Screen>
  );
}

export function SignatureScreen({
  route,
}: ScreenProps<'Signature'>): ReactElement | null {
  const job = useOpenJob(route.params.jobId);
  useLocateOnView();
  return job ? <SignatureForm job={job} /> : null;
}

const styles = StyleSheet.create({
  content: {flex: 1, gap: spacing.gap, padding: spacing.gutter},
  confirm: {flex: 1.6},
});
