server:
  url: https://shiftwire.example.com

language: de

card:
  key: scale
  title: Waage 2

source: serial
connection:
  path: /dev/ttyUSB0
  baudRate: 2400
  dataBits: 7
  parity: even
  decimalMark: ','

# The scale prints lines such as "ST;GS;+  12,45 kg".
tags:
  - key: weight
    label: Gewicht
    aliases: [schwer]
    pattern: ';GS;(.+)kg'
    unit: kg
  - key: stability
    label: Zustand
    pattern: '^(ST|US);'
    valueType: text
    states: { ST: Stabil, US: In Bewegung }
