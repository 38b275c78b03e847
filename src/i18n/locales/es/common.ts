import type { common as english } from '../en/common';

export const common: typeof english = {
  actions: {
    add: 'Añadir',
    back: 'Atrás',
    cancel: 'Cancelar',
    close: 'Cerrar',
    create: 'Crear',
    delete: 'Eliminar',
    done: 'Listo',
    edit: 'Editar',
    remove: 'Quitar',
    retry: 'Reintentar',
    save: 'Guardar',
    search: 'Buscar',
  },
  roles: { operator: 'Operario', supervisor: 'Supervisor', admin: 'Administrador' },
  severities: { info: 'Información', warning: 'Advertencia', critical: 'Crítica' },
  errors: {
    network_error: 'No se puede conectar con el servidor',
    invalid_input: 'Revise los datos e inténtelo de nuevo.',
    unauthorized: 'Su sesión ha terminado. Inicie sesión de nuevo.',
    forbidden: 'Su rol no permite esta acción.',
    not_found: 'Esto ya no está disponible.',
    conflict: 'Alguien lo ha cambiado mientras tanto. Revíselo e inténtelo de nuevo.',
    payload_too_large: 'Es demasiado grande para enviarlo.',
    unsupported_media_type: 'Este tipo de archivo no es compatible.',
    rate_limited: 'Demasiados intentos. Espere un momento e inténtelo de nuevo.',
    internal_error: 'El servidor ha tenido un problema. Inténtelo de nuevo.',
    database_unavailable: 'El servidor no está disponible por ahora. Inténtelo de nuevo en un momento.',
    unknown: 'Algo ha fallado. Inténtelo de nuevo.',
  },
};
