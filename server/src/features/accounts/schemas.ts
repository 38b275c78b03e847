import { z } from 'zod';
import { createTextSchema, timestampSchema } from '../../http/schemas.js';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MAX_USER_ID_LENGTH = 120;

/** User IDs and e-mail addresses ignore case and surrounding spaces. */
export const userIdSchema = z.string().trim().normalize().toLowerCase().min(1).max(MAX_USER_ID_LENGTH);
export const newUserIdSchema = userIdSchema.regex(
  /^[\p{L}\p{N}][\p{L}\p{N}._+@'-]*$/u,
  "expected letters, digits and . _ + @ ' - only",
);
export const displayNameSchema = createTextSchema(1, 60);
/** Keyboards differ in whether they compose accented letters. */
const passwordSchema = z.string().normalize().max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

const notificationSettingsSchema = z.object({
  warning: z.boolean(),
  info: z.boolean(),
  messages: z.boolean(),
});

export const userSchema = z
  .object({
    id: z.string(),
    displayName: z.string(),
    locale: z.string(),
    notificationSettings: notificationSettingsSchema,
    isServerAdmin: z.boolean(),
    canCreateEcosystem: z.boolean(),
  })
  .meta({ id: 'User' });
export type User = z.output<typeof userSchema>;

export const signInResponseSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'SignIn' });
export type SignInResponse = z.output<typeof signInResponseSchema>;

const deviceNameSchema = createTextSchema(1, 100).optional();

export const loginRequestSchema = z.object({
  userId: userIdSchema,
  password: passwordSchema,
  deviceName: deviceNameSchema,
});
export type LoginRequest = z.output<typeof loginRequestSchema>;

export const acceptInviteRequestSchema = z.object({
  userId: userIdSchema,
  inviteCode: z.string().max(100),
  password: newPasswordSchema,
  displayName: displayNameSchema.optional(),
  deviceName: deviceNameSchema,
});
export type AcceptInviteRequest = z.output<typeof acceptInviteRequestSchema>;

export const updateUserRequestSchema = z.object({
  displayName: displayNameSchema.optional(),
  locale: z
    .string()
    .regex(/^[a-z]{2,3}(-[a-z\d]{2,8}){0,3}$/i, 'expected a language tag such as "de" or "es-MX"')
    .optional(),
  notificationSettings: notificationSettingsSchema.partial().optional(),
});
export type UpdateUserRequest = z.output<typeof updateUserRequestSchema>;

export const changePasswordRequestSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.output<typeof changePasswordRequestSchema>;

export const passwordResetSchema = z
  .object({ userId: z.string(), displayName: z.string(), inviteCode: z.string() })
  .meta({ id: 'PasswordReset' });
export type PasswordReset = z.output<typeof passwordResetSchema>;

export const deviceSessionSchema = z
  .object({
    id: z.string(),
    deviceName: z.string().nullable(),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema,
    isCurrent: z.boolean(),
  })
  .meta({ id: 'DeviceSession' });
export type DeviceSession = z.output<typeof deviceSessionSchema>;

export const serverInfoSchema = z.object({ version: z.string() }).meta({ id: 'ServerInfo' });
