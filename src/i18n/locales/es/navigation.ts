import type { navigation as english } from '../en/navigation';

export const navigation: typeof english = {
  tabs: { Chats: 'Chats', Topics: 'Temas', Tasks: 'Tareas', Alarms: 'Alarmas' },
  tabWithCount: '{{name}}, {{total}}',
  openMenu: 'Abrir menú',
  closeMenu: 'Cerrar menú',
  switchEcosystem: 'Cambiar de ecosistema',
  settings: 'Ajustes',
  adminHeading: 'Administración',
  drawer: {
    inbox: 'Bandeja de entrada',
    alarmReport: 'Informe de alarmas',
    members: 'Miembros',
    bots: 'Bots',
    workflowTemplates: 'Plantillas de flujo',
    cardTemplates: 'Plantillas de tarjeta',
    ecosystemSettings: 'Ajustes del ecosistema',
  },
  connection: {
    reconnecting: 'Reconectando…',
    offline: 'Sin conexión',
    offlineSince: 'Sin conexión · actualizado: {{time}}',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Se perderá lo que ha introducido.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  crash: {
    title: 'Algo ha fallado',
    message: 'No se ha podido mostrar esta pantalla. Sus mensajes y respuestas sin enviar están a salvo.',
  },
};
