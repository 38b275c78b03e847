import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  "header": {
    "people_one": "{{count}} persona",
    "people_other": "{{count}} personas",
    "bots_one": "{{count}} bot",
    "bots_other": "{{count}} bots",
    "botsOnline_one": "{{count}} bot en línea",
    "botsOnline_other": "{{count}} bots en línea",
    "botsOffline_one": "{{count}} bot sin conexión",
    "botsOffline_other": "{{count}} bots sin conexión",
    "someBotsOnline": "{{online}} de {{total}} bots en línea",
    "info": "Información del chat",
    "fallbackTitle": "Chat"
  },
  "stream": {
    "emptyTitle": "Aún no hay mensajes",
    "emptyMessage": "Escriba el primero abajo.",
    "emptyMessageWithBot": "Escriba un mensaje o teclee / para ver lo que puede hacer la máquina.",
    "newMessages": "Mensajes nuevos",
    "jumpToLatest": "Ir al más reciente",
    "loadFailed": "No se pudieron cargar más mensajes",
    "loading": "Cargando mensajes"
  },
  "message": {
    "bot": "Bot",
    "alarm": "Alarma",
    "sent": "Enviado",
    "pinned": "Fijado",
    "options": "Opciones del mensaje",
    "showOriginal": "Ver el mensaje de {{name}}",
    "linkFailed": "No se pudo abrir el enlace.",
    "replies_one": "{{count}} respuesta",
    "replies_other": "{{count}} respuestas"
  },
  "status": {
    "pending": "pendiente",
    "notSent": "No enviado",
    "waiting": "Esperando a {{name}}",
    "noResponse": "El bot no respondió",
    "mayHaveRun": "Puede haberse ejecutado: revise la máquina",
    "botError": "El bot informó de un error",
    "done": "Hecho",
    "uploading": "Subiendo",
    "cancelUpload": "Cancelar la subida"
  },
  "menu": {
    "reply": "Responder",
    "copy": "Copiar",
    "pin": "Fijar",
    "unpin": "Dejar de fijar",
    "createTask": "Crear tarea a partir del mensaje",
    "discard": "Eliminar mensaje no enviado"
  },
  "mention": {
    "sendMessage": "Enviar un mensaje",
    "online": "En línea",
    "offline": "Sin conexión",
    "you": "Es usted"
  },
  "composer": {
    "label": "Mensaje",
    "placeholderWithCommands": "Mensaje, / para órdenes",
    "send": "Enviar",
    "attach": "Adjuntar foto o vídeo",
    "takePhoto": "Hacer foto",
    "recordVideo": "Grabar vídeo",
    "chooseFromGallery": "Elegir de la galería",
    "removeAttachment": "Quitar adjunto {{position}}",
    "attachmentLimit": "Un mensaje admite hasta {{limit}} fotos o vídeos.",
    "cancelReply": "Cancelar respuesta",
    "tooLong_one": "Sobra {{count}} carácter",
    "tooLong_other": "Sobran {{count}} caracteres",
    "noBot": "No hay ningún bot en este chat",
    "suggestions": "Sugerencias",
    "saveFailed": "No se pudo guardar el mensaje. Libere espacio e inténtelo de nuevo.",
    "placeholderPost": "Escriba una publicación",
    "placeholderReply": "Escriba una respuesta"
  },
  "media": {
    "photo": "Foto",
    "video": "Vídeo",
    "openPhoto": "Abrir foto",
    "playVideo": "Reproducir vídeo",
    "unavailable": "Foto no cargada",
    "videoFailed": "No se pudo reproducir el vídeo.",
    "pickFailed": "No se pudo obtener la foto o el vídeo. Inténtelo de nuevo.",
    "tooLarge": {
      "image": "Se omitió una foto de más de {{limit}} MB.",
      "video": "Se omitió un vídeo de más de {{limit}} MB."
    },
    "tooMany_one": "Solo cabía un archivo más.",
    "tooMany_other": "Solo cabían {{count}} archivos más."
  },
  "viewer": {
    "position": "{{position}} de {{total}}",
    "previous": "Anterior",
    "next": "Siguiente",
    "zoom": "Ampliar o reducir"
  },
  "permission": {
    "camera": {
      "title": "El acceso a la cámara está desactivado",
      "message": "Para hacer fotos y vídeos, permita la cámara a Shiftwire en Ajustes."
    },
    "gallery": {
      "title": "El acceso a las fotos está desactivado",
      "message": "Para elegir de la galería, permita las fotos a Shiftwire en Ajustes."
    },
    "openSettings": "Abrir Ajustes",
    "notNow": "Ahora no"
  },
  "errors": {
    "topic_archived": "Este tema está archivado.",
    "media_not_found": "Una foto o un vídeo ya no está en el servidor.",
    "media_too_large": "Una foto o un vídeo es demasiado grande.",
    "media_unsupported": "Este tipo de foto o vídeo no es compatible.",
    "media_store_unavailable": "El servidor no puede guardar archivos ahora.",
    "file_missing": "Una foto o un vídeo ya no está en este teléfono."
  }
};
