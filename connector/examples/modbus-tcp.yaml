server:
  url: https://shiftwire.example.com
  secretVariable: SHIFTWIRE_BOT_SECRET

card:
  key: press
  title: Press-07 status

source: modbus-tcp
connection:
  host: press-07.example.com
  port: 502
  unitId: 1

tags:
  - key: oil_temperature
    label: Oil temperature
    aliases: [hot, warm, heat]
    register: 40001
    dataType: int16
    scale: 0.1
    unit: °C
    displayType: trend
    alarmRules:
      - { direction: above, threshold: 75, severity: warning, deadband: 2 }
      - { direction: above, threshold: 80, severity: critical, deadband: 2, title: Oil temperature high }
  - key: part_count
    label: Parts this shift
    aliases: [many, counter]
    register: 40003
    dataType: uint32
    wordOrder: low-first
    displayType: progress
    max: 1800
  - key: state
    label: State
    register: 30001
    states: { 0: Stopped, 1: Running, 2: Fault }
  - key: guard_open
    label: Guard open
    register: 30002
    bit: 3

actions:
  - id: reset_counter
    label: Reset counter
    requiresConfirmation: true
    value: 0
    write: { register: 40003, dataType: uint32, wordOrder: low-first }
  - id: set_speed
    label: Set speed
    minRole: supervisor
    range: { min: 10, max: 60, unit: strokes/min }
    write: { register: 40010 }
