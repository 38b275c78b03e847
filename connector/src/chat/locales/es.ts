import type { Texts } from './en.js';

export const es: Texts = {
  stopWords:
    'el la los las un una es está están era de del en a al por para me mi yo cómo qué cuál tan favor dime ahora hay este esta tiene',
  on: 'activado',
  off: 'desactivado',
  value: (label, value) => `${label}: **${value}**`,
  unknownValue: (label) => `${label}: sin datos. La máquina no informa de este valor.`,
  overLimit: (difference) => `${difference} por encima del límite`,
  underLimit: (difference) => `${difference} por debajo del límite`,
  and: 'y',
  rising: 'subiendo',
  falling: 'bajando',
  trend: (minutes, min, max) => `Últimos ${minutes} min: mínimo ${min}, máximo ${max}.`,
  allReadingsLive: 'Estas son las lecturas actuales.',
  machineSilent: 'La máquina no responde, así que no tengo lecturas actuales.',
  unsure: 'No sé bien a qué se refiere. Puedo informarle sobre:',
  help: 'Pregúnteme con sus propias palabras por:',
  unknownCommand: 'No conozco ese comando. Pruebe /help.',
  commands: {
    status: 'Mostrar las lecturas actuales',
    trend: 'Resumir la última hora',
    trendUsage: 'lectura',
    help: 'Mostrar qué puedo responder',
  },
  writeFailures: {
    notListed: 'Esta acción no está configurada en la máquina. No se cambió nada.',
    notPermitted: 'Su rol no puede usar esta acción. No se cambió nada.',
    invalidValue: 'La máquina no acepta este valor. No se cambió nada.',
    notConnected: 'La máquina no responde. No se cambió nada.',
    expired: 'La solicitud llegó demasiado tarde. No se cambió nada.',
    rejectedByMachine: 'La máquina rechazó el cambio. No se cambió nada.',
    unconfirmed: 'La máquina no confirmó. Puede haberse ejecutado: revise la máquina.',
  },
};
