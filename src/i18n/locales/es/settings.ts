import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  sections: { phone: 'Este teléfono', serverAdmin: 'Administración del servidor', about: 'Acerca de' },
  name: {
    title: 'Cambiar nombre',
    label: 'Nombre visible',
    hint: 'Sus compañeros ven este nombre en todos sus ecosistemas.',
    required: 'Introduzca su nombre.',
  },
  language: { title: 'Idioma', hint: 'Para la app y sus notificaciones.', system: 'El del teléfono' },
  theme: { title: 'Aspecto', system: 'El del teléfono', light: 'Claro', dark: 'Oscuro' },
  password: {
    title: 'Cambiar contraseña',
    current: 'Contraseña actual',
    new: 'Contraseña nueva',
    notice: 'Su sesión seguirá abierta aquí y se cerrará en los demás dispositivos.',
    submit: 'Guardar contraseña',
    changed: 'Su contraseña se ha cambiado.',
  },
  devices: {
    title: 'Dispositivos con sesión',
    others: 'Otros dispositivos',
    noOthers: 'No tiene otras sesiones abiertas',
    unnamed: 'Dispositivo desconocido',
    signedIn: 'Inicio de sesión: {{time}}',
    lastUsed: 'Último uso: {{time}}',
    signOut: 'Cerrar la sesión de {{name}}',
    question: '¿Cerrar la sesión de {{name}}?',
    message:
      'Ese dispositivo dejará de recibir alarmas de inmediato. Sus chats se borrarán de él cuando vuelva a conectarse.',
    hint: 'La sesión se cierra tras 30 días sin uso. Si no reconoce un dispositivo, cambie su contraseña.',
  },
  reset: {
    title: 'Restablecer la contraseña de alguien',
    notice:
      'Se cerrará la sesión de la persona en todos los teléfonos y no recibirá alarmas hasta que elija otra contraseña con el código que verá a continuación.',
  },
  about: { server: 'Servidor', serverVersion: 'Versión del servidor', appVersion: 'Versión de la app' },
  errors: { password_incorrect: 'Esta no es su contraseña actual.' },
};
