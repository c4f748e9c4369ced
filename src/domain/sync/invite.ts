import { z } from 'zod/v3';
import { createRequiredTextSchema } from '../validation';

export const MEMBER_ROLES = ['viewer', 'owner'] as const;

export const inviteInputSchema = z.object({
  role: z.enum(MEMBER_ROLES),
  deviceName: createRequiredTextSchema(40),
});

export type InviteInput = z.infer<typeof inviteInputSchema>;
