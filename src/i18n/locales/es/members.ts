import type { members as english } from '../en/members';

export const members: typeof english = {
  list: {
    title: 'Miembros',
    search: 'Buscar miembros',
    you: '{{name}} (usted)',
    filters: {
      unreachable: 'No localizables · {{total}}',
      invited: 'Invitados · {{total}}',
      admin: 'Administradores · {{total}}',
      supervisor: 'Supervisores · {{total}}',
      operator: 'Operarios · {{total}}',
    },
    noMatch: 'Nadie coincide',
    noMatchHint: 'Revise el texto o el filtro.',
    showAll: 'Mostrar a todos',
    alone: 'Por ahora solo usted',
    aloneHint: 'Invite a las personas que trabajan aquí.',
    statusesFailed: 'No se pudo comprobar a qué teléfonos llegan las alarmas.',
    serverWithoutPush:
      'Este servidor no envía notificaciones. Las alarmas solo llegan a los miembros con la app abierta.',
  },
  states: {
    invited: { label: 'Invitado', message: 'El código de invitación aún no se ha usado.' },
    passwordReset: {
      label: 'Contraseña restablecida',
      message: 'Se restableció la contraseña y el nuevo código aún no se ha usado.',
    },
    codeExpired: {
      label: 'Código caducado',
      message: 'El código ha caducado. Esta persona necesita otro para iniciar sesión.',
    },
    unreachable: {
      label: 'No localizable',
      message:
        'Las alarmas no llegan a esta persona con la app cerrada. Debe iniciar sesión en un teléfono y permitir las notificaciones.',
    },
    reachable: { message: 'Las alarmas llegan al teléfono de esta persona.' },
  },
  detail: {
    title: 'Miembro',
    addedOn: 'Fecha de alta',
    codeValidUntil: 'Válido hasta: {{time}}.',
    notFound: 'Esta persona ya no es miembro',
  },
  userId: {
    label: 'ID de usuario o correo',
    required: 'Introduzca un ID de usuario o un correo electrónico.',
    malformed: 'Use letras y cifras sin espacios, como j.weber o j.weber@example.com.',
  },
  role: {
    title: 'Rol',
    descriptions: {
      operator: 'Recibe alarmas, chatea y realiza tareas',
      supervisor: 'Además asigna tareas, escala y crea temas',
      admin: 'Además gestiona miembros, bots y plantillas',
    },
    stepDown: {
      title: '¿Dejar de ser administrador?',
      message:
        'Ya no gestionará aquí miembros, bots ni plantillas. Solo otro administrador podrá devolverle el rol.',
      confirm: 'Dejar el rol',
    },
  },
  profile: {
    title: 'Perfil',
    label: 'Perfil profesional (opcional)',
    hint: 'Por ejemplo, Electricista. Aparece junto al nombre y no da permisos.',
    none: 'Ninguno',
  },
  invite: {
    title: 'Invitar miembro',
    userIdHint: 'Una persona nueva recibe una cuenta y un código de su parte. No se envía ningún correo.',
    name: 'Nombre (opcional)',
    submit: 'Invitar',
    added: '{{name}} ya es miembro.',
    existing: {
      title: '¿Añadir a esta persona?',
      message: 'Esta cuenta ya existe. Se unirá de inmediato a {{ecosystem}} como {{role}}.',
    },
  },
  code: {
    leave: {
      question: '¿Salir sin el código?',
      message: 'No se puede volver a mostrar. Puede emitir uno nuevo.',
      confirm: 'Salir',
    },
    instruction: 'Entregue estos datos. En la app, la persona toca «{{button}}» y elige una contraseña.',
    notice:
      'El código solo se muestra ahora. Vale una sola vez, durante 72 horas. Quien lo tenga puede quedarse con la cuenta.',
    share: 'Compartir',
    shareFailed: 'No se pudo compartir. Copie el código.',
    shareText:
      'Abra la app Shiftwire y toque «{{button}}».\nServidor: {{serverAddress}}\nID de usuario: {{userId}}\nCódigo de invitación: {{inviteCode}}\nEl código vale una sola vez, durante 72 horas.',
  },
  reissue: {
    title: 'Nuevo código de invitación',
    question: '¿Emitir un código nuevo?',
    message: 'El código anterior de {{name}} dejará de funcionar.',
    confirm: 'Emitir código',
  },
  reset: {
    title: 'Restablecer contraseña',
    question: '¿Restablecer la contraseña?',
    message:
      'Se cerrará la sesión de {{name}} en todos los teléfonos y no recibirá alarmas hasta que elija otra contraseña con el código que verá a continuación.',
    confirm: 'Restablecer y cerrar sesión',
  },
  remove: {
    title: 'Quitar miembro',
    question: '¿Quitar a {{name}}?',
    message:
      'Su acceso y sus alarmas terminan de inmediato. Sus mensajes se conservan y sus tareas abiertas quedan pendientes de reasignar.',
    pendingMessage: 'La cuenta sin usar se elimina y su código de invitación deja de funcionar.',
    done: 'Se ha quitado a {{name}}.',
  },
  leave: {
    title: 'Salir del ecosistema',
    question: '¿Salir de este ecosistema?',
    message: 'Perderá sus chats, tareas y alarmas. Solo otro administrador podrá añadirle de nuevo.',
    confirm: 'Salir',
  },
  ecosystem: { title: 'Ecosistema', rename: 'Cambiar nombre' },
  escalation: {
    title: 'Escalado automático',
    hint: 'Una alarma crítica que nadie confirme en este tiempo pasa a supervisores y administradores. También se aplica a las alarmas ya abiertas.',
    off: 'Desactivado',
    after: 'Tras {{duration}}',
  },
  log: {
    title: 'Registro de administración',
    hint: 'Las entradas no se pueden cambiar ni eliminar.',
    empty: 'Aún no hay acciones',
    pageFailed: 'No se pudieron cargar las entradas anteriores.',
    author: '{{name}} · {{time}}',
    serverCommand: 'Comando en el servidor',
    unknownAction: 'Cambio en {{name}}',
    profileCleared: 'Perfil de {{name}} borrado',
    escalationOff: 'Escalado automático desactivado',
    actions: {
      ecosystem_created: 'Ecosistema {{name}} creado',
      ecosystem_renamed: 'Nombre cambiado de {{previousName}} a {{name}}',
      auto_escalation_changed: 'Escalado automático fijado en {{duration}}',
      member_invited: 'Invitación a {{name}} como {{role}}',
      member_role_changed: 'Rol de {{name}} cambiado a {{role}}',
      member_profile_changed: 'Perfil de {{name}} cambiado a {{profile}}',
      member_removed: 'Baja de {{name}}',
      invite_reissued: 'Nuevo código de invitación para {{name}}',
      password_reset: 'Contraseña de {{name}} restablecida',
      bot_registered: 'Bot {{name}} registrado',
      bot_updated: 'Bot {{name}} modificado',
      bot_secret_replaced: 'Clave de {{name}} sustituida',
      bot_revoked: 'Bot {{name}} revocado',
      workflow_template_created: 'Plantilla de flujo {{name}} creada',
      workflow_template_published: 'Versión {{version}} de {{name}} publicada',
      workflow_template_deleted: 'Plantilla de flujo {{name}} eliminada',
      card_template_created: 'Plantilla de tarjeta {{name}} creada',
      card_template_updated: 'Plantilla de tarjeta {{name}} modificada',
      card_template_deleted: 'Plantilla de tarjeta {{name}} eliminada',
      card_template_attached: 'Plantilla de tarjeta {{name}} asignada a {{botName}}',
      card_template_detached: 'Plantilla de tarjeta {{name}} quitada de {{botName}}',
    },
  },
  errors: {
    last_admin: 'Un ecosistema necesita al menos un administrador',
    already_member: 'Esta persona ya es miembro.',
    invite_pending_elsewhere:
      'Esta persona tiene otra invitación sin usar. Podrá añadirla cuando active su cuenta.',
    user_exists: 'Este ID de usuario se acaba de asignar. Inténtelo de nuevo.',
    account_activated:
      'Esta cuenta ya está en uso. Solo un administrador del servidor puede restablecer su contraseña.',
    account_not_found: 'Ninguna cuenta tiene este ID de usuario.',
    own_account: 'Esta es su propia cuenta. Use «Cambiar contraseña».',
  },
};
