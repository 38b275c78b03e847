import type { entry as english } from '../en/entry';

export const entry: typeof english = {
  fields: {
    server: 'Servidor',
    userId: 'ID de usuario',
    password: 'Contraseña',
    inviteCode: 'Código de invitación',
    displayName: 'Su nombre (opcional)',
    newPassword: 'Elija una contraseña',
  },
  validation: {
    serverAddress: {
      empty: 'Introduzca la dirección de su servidor.',
      insecure: 'La dirección debe empezar por https://',
      malformed: 'Introduzca una dirección como https://planta.example.com',
    },
    userIdRequired: 'Introduzca su ID de usuario o su correo electrónico.',
    passwordRequired: 'Introduzca su contraseña.',
    inviteCodeRequired: 'Introduzca el código que le dio su administrador.',
    passwordLength: 'Use al menos {{minimum}} caracteres.',
    ecosystemNameLength: 'Use entre {{minimum}} y {{maximum}} caracteres.',
  },
  signIn: {
    tagline: 'Su gente y sus máquinas,\nen una sola conversación.',
    submit: 'Iniciar sesión',
    useInviteCode: 'Tengo un código de invitación',
    failedHint: 'Compruebe su ID de usuario y su contraseña.',
    unreachableHint: 'Compruebe la dirección y su red.',
    certificateHint:
      'Este teléfono no confía en el certificado del servidor. Si es un certificado de la empresa, pida a su administrador que lo instale.',
    wrongServerHint:
      'Ningún servidor de Shiftwire responde en esta dirección. Consúltela con su administrador.',
    expired: 'Se ha cerrado su sesión',
    expiredHint: 'Inicie sesión de nuevo. Sus mensajes y respuestas sin enviar se conservan.',
  },
  invite: {
    title: 'Usar el código',
    introduction: 'Introduzca el ID de usuario y el código de su administrador y elija su propia contraseña.',
    submit: 'Activar cuenta',
    failedHint:
      'Compruebe el ID de usuario y el código. Un código vale una sola vez, durante 72 horas; su administrador puede emitir otro.',
  },
  ecosystems: {
    title: 'Ecosistemas',
    subtitle: 'Elija dónde está trabajando.',
    empty: 'Aún no hay ecosistemas – pida una invitación a un administrador o cree uno',
    create: 'Nuevo ecosistema',
    createHint:
      'Un ecosistema es una planta, línea o equipo con sus propias personas, máquinas y alarmas. Usted será su administrador.',
    name: 'Nombre',
    unreadCount_one: '{{count}} mensaje sin leer',
    unreadCount_other: '{{count}} mensajes sin leer',
    criticalCount_one: '{{count}} alarma crítica',
    criticalCount_other: '{{count}} alarmas críticas',
    removed: 'Ya no es miembro de ese ecosistema.',
  },
  signOut: {
    title: '¿Cerrar sesión?',
    message:
      'Este teléfono dejará de recibir alarmas y se borrarán de él sus chats y borradores. Los mensajes y respuestas sin enviar se conservan y se enviarán cuando vuelva a iniciar sesión aquí.',
    confirm: 'Cerrar sesión',
    unsentMessages_one: '{{count}} mensaje aún no se ha enviado.',
    unsentMessages_other: '{{count}} mensajes aún no se han enviado.',
    unsentRuns_one: 'Las respuestas de {{count}} tarea aún no se han enviado.',
    unsentRuns_other: 'Las respuestas de {{count}} tareas aún no se han enviado.',
  },
  errors: {
    sign_in_failed: 'No se pudo iniciar sesión',
    invite_code_invalid: 'Este código no funciona',
  },
};
