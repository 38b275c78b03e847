server:
  url: https://shiftwire.example.com

card:
  key: oven
  title: Curing oven

source: opcua
connection:
  url: opc.tcp://oven.example.com:4840
  securityMode: SignAndEncrypt
  credentials:
    username: shiftwire
    passwordVariable: OPCUA_PASSWORD

tags:
  - key: temperature
    label: Temperature
    aliases: [hot, warm]
    nodeId: nsu=urn:example:oven;s=Zone1.Temperature
    unit: °C
    displayType: trend
    alarmRules:
      - { direction: below, threshold: 160, severity: warning, delaySeconds: 60 }

actions:
  - id: select_recipe
    label: Select recipe
    minRole: supervisor
    choices:
      - { label: Epoxy, value: 1 }
      - { label: Polyester, value: 2 }
    write:
      nodeId: nsu=urn:example:oven;s=Recipe
