appId: app.taival
name: An address gives directions
---
- runFlow: ../subflows/select-address.yaml
- tapOn:
    id: go
- assertVisible:
    id: guidance-instruction
