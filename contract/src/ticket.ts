import {z} from 'zod';
import {idSchema, text} from './text';

export const MAX_TICKET_SUBJECT_LENGTH = 120;
export const MIN_TICKET_BODY_LENGTH = 10;
export const MAX_TICKET_BODY_LENGTH = 2000;

export const ticketFormSchema = z.object({
  subject: text(1, MAX_TICKET_SUBJECT_LENGTH),
  body: text(MIN_TICKET_BODY_LENGTH, MAX_TICKET_BODY_LENGTH),
});
export type TicketForm = z.infer<typeof ticketFormSchema>;

export const ticketReplySchema = z.object({id: idSchema});
