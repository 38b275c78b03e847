import { createNotFoundError } from '../../http/errors.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requireUser } from '../accounts/authentication.js';
import { recordBotActivity } from '../bots/activity.js';
import { requireBot } from '../bots/authentication.js';
import { findMembership } from '../ecosystems/member-queries.js';
import { sendMedia, sendThumbnail } from './download.js';
import { THUMBNAIL_MIME } from './processing.js';
import { mediaSchema, uploadQuerySchema, videoDimensionsSchema } from './schemas.js';
import { uploadMedia } from './upload.js';

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    operationId: 'uploadMedia',
    summary: 'Upload an image of up to 20 MB or a video of up to 200 MB',
    access: requireUser,
    query: uploadQuerySchema,
    isFileUpload: true,
    response: mediaSchema,
    status: 201,
    handle: async ({ context, caller, ...upload }) => {
      const { ecosystemId } = upload.query;
      if (!(await findMembership(context.database, ecosystemId, caller.userId))) {
        throw createNotFoundError('Ecosystem', ecosystemId);
      }
      return uploadMedia(context, { ecosystemId, type: 'user', id: caller.userId }, upload);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/bot/media',
    operationId: 'uploadBotMedia',
    summary: 'Upload an image or video for a message or card',
    access: requireBot,
    query: videoDimensionsSchema,
    isFileUpload: true,
    response: mediaSchema,
    status: 201,
    handle: async ({ context, caller, ...upload }) => {
      const uploader = { ecosystemId: caller.ecosystemId, type: 'bot', id: caller.id } as const;
      const media = await uploadMedia(context, uploader, upload);
      recordBotActivity(context, caller.id, { kind: 'media_uploaded' });
      return media;
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/:id',
    operationId: 'downloadMedia',
    summary: 'Download an image or video; supports Range',
    access: requireUser,
    params: idParamsSchema,
    fileContentType: '*/*',
    handle: sendMedia,
  }),
  defineRoute({
    method: 'get',
    path: '/media/:id/thumbnail',
    operationId: 'downloadThumbnail',
    summary: "Download an image's thumbnail",
    access: requireUser,
    params: idParamsSchema,
    fileContentType: THUMBNAIL_MIME,
    handle: sendThumbnail,
  }),
];
