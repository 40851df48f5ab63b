import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {signatureReportSchema, type Job} from '@waybill/contract';
import {useState, type RefObject} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {View} from 'react-native';
import {useStore} from 'zustand';
import {stampNow} from '@/entities/job/model/stamp';
import {useAccount} from '@/shared/account/account';
import {useToast} from '@/shared/ui';
import {createDrawing, isSigned, type Drawing} from './drawing';
import {exportSignature} from './exportSignature';

const formSchema = signatureReportSchema.pick({receiverName: true});

export interface SignatureForm {
  control: Control<{receiverName: string}>;
  drawing: Drawing;
  signed: boolean;
  named: boolean;
  saving: boolean;
  notSaved: boolean;
  fillInReceiver(): void;
  confirm(): void;
}

export function useSignatureForm(
  job: Job,
  paper: RefObject<View | null>,
): SignatureForm {
  const {t} = useTranslation();
  const account = useAccount();
  const toast = useToast();
  const [drawing] = useState(createDrawing);
  const signed = useStore(drawing.store, isSigned);
  const {control, formState, handleSubmit, setValue} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {receiverName: ''},
    mode: 'onChange',
  });

  const delivering = useMutation({
    mutationFn: async (receiverName: string) => {
      const view = paper.current;
      if (!view) {
        throw new Error('The canvas is not on screen');
      }
      const [stamp, pngBase64] = await Promise.all([
        stampNow(account),
        exportSignature(
          size => account.services.viewCapture.capturePng(view, size),
          drawing.store.getState().size,
        ),
      ]);
      await account.queue.addStep(
        {job, report: {status: 'delivered', receiverName, ...stamp}},
        pngBase64,
      );
    },
    onSuccess: () =>
      toast(t('signature.delivered', {reference: job.reference})),
  });

  return {
    control,
    drawing,
    signed,
    named: formState.isValid,
    saving: delivering.isPending,
    notSaved: delivering.isError,
    fillInReceiver: () =>
      setValue('receiverName', job.receiverName, {shouldValidate: true}),
    confirm: () =>
      handleSubmit(({receiverName}) => delivering.mutate(receiverName))(),
  };
}
