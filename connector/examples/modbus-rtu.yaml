server:
  url: https://shiftwire.example.com

# The fields, limits and layout come from a card template that an admin maintains in the app.
card:
  key: chiller
  templateKey: chiller

source: modbus-rtu
connection:
  path: /dev/ttyUSB0
  baudRate: 19200
  parity: even
  unitId: 3

tags:
  - key: water_temperature
    label: Water temperature
    register: 30001
    dataType: float32
    unit: °C
  - key: pump_running
    label: Pump
    register: 10001
    dataType: boolean
    states: { true: Running, false: Stopped }
