import type { push as english } from '../en/push';

export const push: typeof english = {
  channels: {
    critical_alarms: 'Alarmas críticas',
    warning_alarms: 'Advertencias',
    messages: 'Mensajes y tareas',
  },
  problems: {
    permissionDenied: 'Las notificaciones están desactivadas. No recibirá alarmas con la app cerrada.',
    serverWithoutPush: 'Este servidor no envía notificaciones. Las alarmas solo llegan con la app abierta.',
    tokenUnavailable:
      'Este teléfono no pudo registrarse para las notificaciones. Deje la app abierta para recibir alarmas.',
  },
  openSettings: 'Activar',
  settings: {
    heading: 'Notificaciones',
    critical: { title: 'Alarmas críticas', subtitle: 'No se pueden desactivar' },
    warning: { title: 'Advertencias', subtitle: 'También con la app cerrada' },
    info: { title: 'Alarmas informativas', subtitle: 'Un aviso con la app abierta' },
    messages: { title: 'Mensajes y tareas', subtitle: 'Menciones, chats directos y tareas para usted' },
  },
  testAlarm: { send: 'Enviarme una alarma de prueba', sent: 'La alarma de prueba está en camino.' },
  errors: {
    push_unavailable: 'Este servidor no envía notificaciones. Pida a su administrador que las configure.',
    device_not_registered: 'Las notificaciones aún no están activadas en este teléfono.',
  },
};
