server:
  url: https://shiftwire.example.com

card:
  key: compressor
  title: Compressor

source: mqtt
connection:
  url: mqtts://broker.example.com
  credentials:
    username: shiftwire
    passwordVariable: MQTT_PASSWORD
  # The device's birth and last-will messages. While it is online, silence means "unchanged".
  availability:
    topic: plant/compressor/status
    onlinePayload: online

tags:
  - key: pressure
    label: Line pressure
    topic: plant/compressor/pressure
    unit: bar
    displayType: gauge
    min: 0
    max: 10
  - key: motor_current
    label: Motor current
    topic: plant/compressor/telemetry
    jsonPath: $.motor.current
    unit: A
