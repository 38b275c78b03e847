import type { ui as english } from '../en/ui';

export const ui: typeof english = {
  field: {
    showText: 'Mostrar caracteres',
    hideText: 'Ocultar caracteres',
    clear: 'Borrar',
    choose: 'Elegir',
  },
  sheet: { dismiss: 'Ocultar' },
  clipboard: { copy: 'Copiar', copied: 'Copiado', failed: 'No se pudo copiar. Seleccione el texto.' },
  reorder: { handle: 'Mover {{name}}', moveUp: 'Subir', moveDown: 'Bajar' },
  state: {
    loading: 'Cargando',
    error: { title: 'No se pudo cargar', message: 'Compruebe la conexión e inténtelo de nuevo.' },
    offline: { title: 'Sin conexión', message: 'Se cargará en cuanto vuelva a tener conexión.' },
    noPermission: { title: 'Sin permiso', message: 'Su rol no lo permite. Pida acceso a un administrador.' },
    notFound: { title: 'Ya no está disponible', message: 'Se ha eliminado o usted ya no tiene acceso.' },
  },
  value: { yes: 'Sí', no: 'No' },
  numberInput: {
    empty: 'Introduzca un número.',
    notANumber: 'Introduzca solo un número, por ejemplo 10,5.',
    grouped: 'Omita los separadores de miles, como en 1234,5.',
    ambiguous: 'Se puede leer de dos formas. Introduzca {{whole}} o {{decimal}}.',
    tooLarge: 'Este número es demasiado grande.',
  },
  time: {
    today: 'Hoy',
    yesterday: 'Ayer',
    justNow: 'ahora mismo',
    ago: 'hace {{duration}}',
    daysAgo_one: 'hace {{count}}\u00A0día',
    daysAgo_other: 'hace {{count}}\u00A0días',
    seconds: 's',
    minutes: 'min',
    hours: 'h',
    days_one: 'día',
    days_other: 'días',
  },
};
