server:
  url: https://shiftwire.example.com

card:
  key: dryer
  title: Dryer

source: csv
connection:
  path: /mnt/dryer/log.csv
  delimiter: ';'
  decimalMark: ','
  encoding: windows-1252
  # The machine appends a row every minute.
  silenceTimeoutSeconds: 90

tags:
  - key: air_temperature
    label: Air temperature
    column: Temp °C
    unit: °C
    displayType: trend
  - key: batch
    label: Batch
    column: Charge
    valueType: text
