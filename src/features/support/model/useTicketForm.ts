import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {
  ticketFormSchema,
  ticketReplySchema,
  type TicketForm,
} from '@waybill/contract';
import {useForm, type Control} from 'react-hook-form';
import {useAccount} from '@/shared/account/account';

export interface TicketDraft {
  control: Control<TicketForm>;
  edited: boolean;
  sending: boolean;
  sent: boolean;
  error: Error | null;
  send(): void;
}

export function useTicketForm(): TicketDraft {
  const {api} = useAccount();
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(ticketFormSchema),
    defaultValues: {subject: '', body: ''},
  });
  const sending = useMutation({
    mutationFn: (data: TicketForm) =>
      api(ticketReplySchema, {method: 'POST', url: '/tickets', data}),
  });

  return {
    control,
    edited: formState.isDirty,
    sending: sending.isPending,
    sent: sending.isSuccess,
    error: sending.error,
    send: () => handleSubmit(ticket => sending.mutate(ticket))(),
  };
}
